import { exposureTo } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useChangeSettings } from '../../queries/me';
import { useToast } from '../ui';

/** Who can see the member at their gym and, if nobody can, why not and how to change that. */
export function useCheckInAudience() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { privacy } = useMember();
  const settings = useChangeSettings();

  const share = (shareCheckins: boolean) => settings.mutate({ privacy: { shareCheckins } });

  function showMe() {
    share(true);
    toast.show(t('gyms.exposure.shown'), { label: t('common.undo'), onPress: () => share(false) });
  }

  if (exposureTo('gymGoer', privacy).checkIn) return { audience: 'everyone' } as const;
  if (exposureTo('packmate', privacy).checkIn) return { audience: 'pack' } as const;

  const remedy =
    privacy.visibility === 'hidden'
      ? {
          body: t('gyms.exposure.hidden'),
          action: {
            label: t('gyms.exposure.change'),
            onPress: () => navigation.navigate('Privacy'),
          },
        }
      : {
          body: t('gyms.exposure.unshared'),
          action: { label: t('gyms.exposure.show'), onPress: showMe },
        };

  return { audience: 'nobody', remedy } as const;
}
