import type { Gym } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../ui';
import { FavoriteStar } from './FavoriteStar';
import { gymDetails } from './wording';

interface Props {
  gym: Gym;
}

export function GymRow({ gym }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={Dumbbell}
      tone={gym.count > 0 ? 'accent' : 'muted'}
      title={gym.name}
      titleLines={2}
      subtitle={gymDetails(gym)}
      actions={<FavoriteStar gym={gym} variant="quiet" />}
      onPress={() => navigation.navigate('GymDetail', { gymId: gym.id })}
    >
      {gym.count > 0 && (
        <Text variant="label" tone="accent">
          {t('gyms.here', { count: gym.count })}
        </Text>
      )}
    </ListRow>
  );
}
