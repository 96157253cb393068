import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useMember, useOnline } from '../../context';
import { useAcknowledgeWarnings } from '../../queries/safety';
import { useSupportEmail } from '../../queries/support';
import { Button, Callout, Note, Sheet } from '../ui';

/** It can't be dismissed, only acknowledged. That takes the server, so offline it waits. */
export function WarningSheet() {
  const { t } = useTranslation();
  const { warnings } = useMember();
  const online = useOnline();
  const email = useSupportEmail();
  const acknowledge = useAcknowledgeWarnings();

  return (
    <Sheet
      open={online && warnings.length > 0}
      title={t('safety.warning.title')}
      subtitle={t('safety.warning.body')}
    >
      {[...new Set(warnings)].map(reason => (
        <Callout key={reason} tone="danger" icon={ShieldAlert} title={reason} />
      ))}
      {email !== undefined && <Note>{t('safety.warning.appeal', { email })}</Note>}
      <Button label={t('safety.warning.acknowledge')} onPress={() => acknowledge.mutate({})} />
    </Sheet>
  );
}
