import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { usePackSummary } from '../../queries/packs';
import { usePlans } from '../../queries/sessions';
import { useAppDispatch, useAppSelector } from '../../store';
import { notificationsOffered } from '../../store/prompts';
import { ConfirmSheet, Illustration } from '../ui';
import { useAllowNotifications } from './useAllowNotifications';

interface Props {
  /** False while the member is in the middle of something. */
  mayAsk: boolean;
}

/** Asks once, with the reason, as soon as there is someone or something to hear about. */
export function PermissionSheet({ mayAsk }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, allow } = useAllowNotifications();
  const offered = useAppSelector(state => state.prompts.notificationsOffered);
  const { size = 0, outgoing = 0 } = usePackSummary() ?? {};
  const isUseful = size + outgoing + usePlans().length > 0;

  const close = () => dispatch(notificationsOffered());

  return (
    <ConfirmSheet
      open={mayAsk && isUseful && permission === 'unasked' && !offered}
      title={t('notifications.offer.title')}
      body={t('notifications.offer.body')}
      confirmLabel={t('notifications.offer.allow')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => allow().finally(close)}
      onClose={close}
    >
      <Illustration icon={BellRing} />
    </ConfirmSheet>
  );
}
