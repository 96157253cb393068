import type { Session } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useOpenTab } from '../../navigation/hooks';
import { useCancelSession, useLeaveSession } from '../../queries/sessions';
import { ConfirmSheet, type SheetControl } from '../ui';

interface Props extends SheetControl {
  session: Session;
}

/** The host cancels a session, and anyone else leaves it. */
export function WithdrawSheet({ session: { id, hostId }, ...sheet }: Props) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const cancel = useCancelSession();
  const leave = useLeaveSession();
  const way = hostId === useMember().id ? 'cancel' : 'leave';

  function withdraw() {
    if (way === 'cancel') cancel.mutate({ id }, { onSuccess: sheet.onClose });
    else leave.mutate({ id }, { onSuccess: () => openTab({ screen: 'Sessions' }) });
  }

  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t(`sessions.${way}.title`)}
      body={t(`sessions.${way}.body`)}
      confirmLabel={t(`sessions.${way}.action`)}
      cancelLabel={t('sessions.cancel.keep')}
      busy={cancel.isPending || leave.isPending}
      error={cancel.error ?? leave.error}
      onConfirm={withdraw}
    />
  );
}
