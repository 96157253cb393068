import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import type { Whereabouts } from '../../queries/device';
import { Callout, EmptyState } from '../ui';

interface Props {
  whereabouts: Whereabouts;
  purpose: 'discover' | 'gyms';
  /** Fills the screen, for when there is nothing else to show. */
  large?: boolean;
}

/** Explains location before it is asked for, and says what to do when there is none. */
export function LocationNotice({ whereabouts: { status, locate }, purpose, large }: Props) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  if (status === 'found' || status === 'locating') return null;

  const Face = large ? EmptyState : Callout;
  const actions = {
    unasked: { label: t('location.allow'), onPress: locate },
    denied: { label: t('common.openSettings'), onPress: () => openSettings() },
    no_fix: { label: t('common.retry'), onPress: locate },
  };

  return (
    <Face
      icon={status === 'unasked' ? MapPin : MapPinOff}
      title={t(status === 'unasked' ? `location.${purpose}.title` : `location.titles.${status}`)}
      body={t(`location.${purpose}.${status}`)}
      action={actions[status]}
    />
  );
}
