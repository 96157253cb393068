import type { Gym } from '@liftkin/domain';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { useSetFavorite } from '../../queries/gyms';
import { IconButton } from '../ui';

interface Props {
  gym: Gym;
  variant?: 'quiet';
}

export function FavoriteStar({ gym: { id, name, favorite }, variant }: Props) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const setFavorite = useSetFavorite(id);

  return (
    <IconButton
      icon={Star}
      label={t(favorite ? 'gyms.unsave' : 'gyms.save', { gym: name })}
      variant={variant}
      tone={favorite ? 'amber' : 'soft'}
      filled={favorite}
      onPress={() => {
        haptics.tick();
        setFavorite.mutate(!favorite);
      }}
    />
  );
}
