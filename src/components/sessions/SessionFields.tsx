import { LIMITS, presetsFor } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { itemsOf } from '../../queries/core';
import { usePack } from '../../queries/packs';
import { dotted, fieldError, formatDuration, type Form } from '../../utils';
import { GymPicker } from '../gyms/GymPicker';
import { Chip, ChipRow, FormField, Stack } from '../ui';
import { LengthStepper } from './LengthStepper';
import { StartField } from './StartField';
import type { SessionDraft } from './useSessionForm';

interface Props {
  form: Form<SessionDraft>;
  /** The session being changed, if it exists already. */
  sessionId?: string;
}

/** When, where and what: everything about a session but who. */
export function SessionFields({ form, sessionId }: Props) {
  const { t } = useTranslation();
  const me = useMember();
  const { gym, focus, durationMin, inviteeIds } = form.values;
  const invitees = itemsOf(usePack().data).filter(({ id }) => inviteeIds.includes(id));

  const change = (fields: Partial<SessionDraft>) => form.setValues({ ...form.values, ...fields });

  return (
    <>
      <StartField form={form} invitees={invitees} sessionId={sessionId} />
      <GymPicker
        value={gym}
        sharedWith={inviteeIds}
        error={fieldError(form, 'gymId')}
        onChange={next => change({ gym: next, gymId: next.id })}
      />

      <Stack gap="xs">
        <FormField
          form={form}
          name="focus"
          label={t('sessions.plan.focus')}
          placeholder={t('sessions.plan.focusPlaceholder')}
          limit={LIMITS.sessionFocus.max}
        />
        <ChipRow scroll role="group" aria-label={t('sessions.plan.presets')}>
          {presetsFor(me, invitees).map(preset => {
            const title = t(`beginners.presets.${preset.name}`);

            return (
              <Chip
                key={preset.name}
                label={dotted(title, formatDuration(preset.durationMin))}
                highlighted={title === focus}
                onPress={() => change({ focus: title, durationMin: preset.durationMin })}
              />
            );
          })}
        </ChipRow>
      </Stack>

      <LengthStepper minutes={durationMin} onChange={next => change({ durationMin: next })} />
    </>
  );
}
