import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { CheckInButton } from '../../components/gyms/CheckInButton';
import { FavoriteStar } from '../../components/gyms/FavoriteStar';
import { GymRoster } from '../../components/gyms/GymRoster';
import { IconButton, OfflineBanner, Screen, SubjectScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentCheckIn } from '../../queries/checkIns';
import { useWatch } from '../../queries/core';
import { useWhereabouts } from '../../queries/device';
import { useGym } from '../../queries/gyms';

export function GymDetailScreen({ navigation, route }: ScreenProps<'GymDetail'>) {
  const { t } = useTranslation();
  const { gymId } = route.params;
  const query = useGym(gymId, useWhereabouts('approximate').fix);
  const current = useCurrentCheckIn();

  useWatch([gymId]);

  return (
    <SubjectScreen
      query={query}
      gone={{ icon: MapPinOff, title: t('gyms.gone.title'), body: t('gyms.gone.body') }}
    >
      {gym => (
        <Screen
          back
          scroll={false}
          actions={
            <>
              <FavoriteStar gym={gym} />
              <IconButton
                icon={Flag}
                label={t('gyms.report')}
                tone="soft"
                onPress={() =>
                  navigation.navigate('Report', { kind: 'gym', gymId, name: gym.name })
                }
              />
            </>
          }
          banner={<OfflineBanner detail={t('gyms.offline')} />}
          footer={<CheckInButton gymId={gymId} current={current} />}
        >
          <GymRoster gym={gym} checkIn={current?.gymId === gymId ? current : undefined} />
        </Screen>
      )}
    </SubjectScreen>
  );
}
