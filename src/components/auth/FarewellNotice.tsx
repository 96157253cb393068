import Cake from 'lucide-react-native/icons/cake';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices, useSignal } from '../../context';
import { Callout } from '../ui';

/** Says why the last sign-in ended, unless it was an ordinary sign-out. */
export function FarewellNotice() {
  const { t } = useTranslation();
  const { farewell } = useSignal(useServices().credentials);

  if (!farewell) return null;

  function lookOf(code: string) {
    switch (code) {
      case 'under_age':
        return { icon: Cake, tone: 'amber', title: t('auth.farewell.under_age') } as const;
      case 'suspended':
        return { icon: ShieldAlert, tone: 'danger', title: t('auth.farewell.suspended') } as const;
      default:
        return { icon: Info };
    }
  }

  return (
    <View accessible role="alert">
      <Callout body={farewell.message} {...lookOf(farewell.code)} />
    </View>
  );
}
