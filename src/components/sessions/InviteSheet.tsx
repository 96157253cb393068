import { LIMITS, type Session } from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../queries/core';
import { usePack } from '../../queries/packs';
import { useInviteToSession } from '../../queries/sessions';
import { Button, ErrorText, Sheet, type SheetControl } from '../ui';
import { InviteePicker } from './InviteePicker';

interface Props extends SheetControl {
  session: Session;
}

export function InviteSheet({ session, ...sheet }: Props) {
  const { t } = useTranslation();
  const invite = useInviteToSession();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const uninvited = itemsOf(usePack().data).filter(
    ({ id }) => !session.invites.some(({ userId }) => userId === id),
  );

  function finish() {
    setInviteeIds([]);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('sessions.invite.title')}
      subtitle={uninvited.length === 0 ? t('sessions.invite.everyone') : undefined}
    >
      <InviteePicker
        packmates={uninvited}
        value={inviteeIds}
        room={LIMITS.session.invitees - session.invites.length}
        onChange={setInviteeIds}
      />
      <ErrorText message={invite.error?.message} />
      <Button
        label={t('sessions.plan.submit', { count: Math.max(1, inviteeIds.length) })}
        busy={invite.isPending}
        disabled={inviteeIds.length === 0}
        onPress={() => invite.mutate({ id: session.id, inviteeIds }, { onSuccess: finish })}
      />
    </Sheet>
  );
}
