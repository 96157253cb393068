import { useTranslation } from 'react-i18next';
import { SessionFields } from '../../components/sessions/SessionFields';
import { useSessionForm } from '../../components/sessions/useSessionForm';
import { OfflineBanner, Screen, SubmitButton } from '../../components/ui';
import { useOnline } from '../../context';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveSaved } from '../../navigation/useLeaveSaved';
import { useUpdateSession } from '../../queries/sessions';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const update = useUpdateSession();
  const leave = useLeaveSaved(t('sessions.edit.saved'));

  const { id, gym, startsAt, durationMin, focus, invites } = route.params.session;
  const inviteeIds = invites.map(({ userId }) => userId);
  const form = useSessionForm({ gym, startsAt, durationMin, focus, inviteeIds }, fields =>
    update.mutateAsync({ ...fields, id }).then(leave),
  );

  return (
    <Screen
      back
      gap="lg"
      title={t('sessions.edit.title')}
      subtitle={t('sessions.edit.body')}
      banner={<OfflineBanner detail={t('sessions.offline')} />}
      footer={<SubmitButton long form={form} label={t('common.save')} disabled={!online} />}
    >
      <SessionFields form={form} sessionId={id} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
