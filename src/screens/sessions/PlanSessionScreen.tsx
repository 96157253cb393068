import { LIMITS, type Session } from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteePicker } from '../../components/sessions/InviteePicker';
import { SessionFields } from '../../components/sessions/SessionFields';
import { useFirstDraft } from '../../components/sessions/useFirstDraft';
import { useSessionForm, type SessionDraft } from '../../components/sessions/useSessionForm';
import {
  CardsSkeleton,
  ChoiceSection,
  OfflineBanner,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { useOnline, useServices } from '../../context';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { itemsOf } from '../../queries/core';
import { usePack } from '../../queries/packs';
import { useCreateSession } from '../../queries/sessions';
import { dotted, fieldError } from '../../utils';

interface Props {
  draft: Omit<SessionDraft, 'gymId'>;
  onPlanned: (session: Session) => void;
}

function Planner({ draft, onPlanned }: Props) {
  const { t } = useTranslation();
  const { randomId } = useServices();
  const online = useOnline();
  const packmates = itemsOf(usePack().data);
  const [id] = useState(randomId);
  const create = useCreateSession(id);
  const form = useSessionForm(draft, fields => create.mutateAsync(fields).then(onPlanned));
  const { inviteeIds } = form.values;
  const most = LIMITS.session.invitees;

  return (
    <Screen
      back
      gap="lg"
      title={t('sessions.plan.title')}
      banner={<OfflineBanner detail={t('sessions.offline')} />}
      footer={
        <SubmitButton
          long
          form={form}
          label={t('sessions.plan.submit', { count: inviteeIds.length })}
          disabled={!online}
        />
      }
    >
      <ChoiceSection
        title={dotted(
          t('sessions.plan.who'),
          inviteeIds.length > 0 && t('sessions.plan.chosen', { count: inviteeIds.length, most }),
        )}
        hint={packmates.length === 0 ? t('sessions.plan.noPack') : undefined}
        error={fieldError(form, 'inviteeIds')}
      >
        <InviteePicker
          packmates={packmates}
          value={inviteeIds}
          room={most}
          onChange={ids => form.setFieldValue('inviteeIds', ids)}
        />
      </ChoiceSection>
      <SessionFields form={form} sessionId={id} />
      <DiscardGuard form={form} />
    </Screen>
  );
}

export function PlanSessionScreen({ navigation, route }: ScreenProps<'PlanSession'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const draft = useFirstDraft(route.params);

  function showSession({ id }: Session) {
    haptics.success();
    navigation.replace('SessionDetail', { sessionId: id });
  }

  if (draft) return <Planner draft={draft} onPlanned={showSession} />;

  return (
    <Screen back title={t('sessions.plan.title')}>
      <CardsSkeleton count={1} />
    </Screen>
  );
}
