import type { GymLabel } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context';
import { useCheckIn } from '../../queries/checkIns';
import { Chip, ChipRow, Section, useToast } from '../ui';

interface Props {
  gyms: GymLabel[];
  currentGymId?: string;
}

/** A chip checks in with one tap. Where that can't be done, it leads to the gym. */
export function FavoriteChips({ gyms, currentGymId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const toast = useToast();
  const checkIn = useCheckIn({ quiet: true });

  const findGym = () => navigation.navigate('GymSearch');
  const openGym = (gymId: string) => navigation.navigate('GymDetail', { gymId });
  const checkInAt = (gymId: string) =>
    checkIn.mutate(gymId, {
      onError: error =>
        toast.error(error, { label: t('home.checkedIn.open'), onPress: () => openGym(gymId) }),
    });

  return (
    <Section
      title={t('home.favorites.title')}
      action={{ label: t('home.favorites.find'), onPress: findGym }}
      gap="xs"
    >
      <ChipRow scroll>
        {gyms.length === 0 && (
          <Chip label={t('home.favorites.first')} icon={Star} iconTone="amber" onPress={findGym} />
        )}
        {gyms.map(({ id, name }) =>
          id === currentGymId ? (
            <Chip
              key={id}
              highlighted
              label={name}
              icon={MapPin}
              iconTone="accent"
              onPress={() => openGym(id)}
            />
          ) : (
            <Chip
              key={id}
              iconFilled
              label={name}
              aria-label={t('home.favorites.checkInAt', { gym: name })}
              icon={Star}
              iconTone="amber"
              busy={checkIn.isPending && checkIn.variables === id}
              disabled={!online}
              onPress={() => checkInAt(id)}
            />
          ),
        )}
      </ChipRow>
    </Section>
  );
}
