import { findClash, LIMITS, type Training } from '@liftkin/domain';
import { addDays } from 'date-fns/addDays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { usePlans } from '../../queries/sessions';
import {
  fieldError,
  formatDayAndTime,
  formatTime,
  formatTimeRange,
  formatWeekday,
  type Form,
} from '../../utils';
import { Chip, ChipRow, IconLine, Note, PickerField, Stack } from '../ui';
import type { SessionDraft } from './useSessionForm';
import { useSuggestedTimes } from './useSuggestedTimes';
import { sessionTitle } from './wording';

interface Props {
  form: Form<SessionDraft>;
  invitees: readonly Training[];
  /** The session being changed, which can't clash with itself. */
  sessionId?: string;
}

export function StartField({ form, invitees, sessionId }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [picking, setPicking] = useState(false);
  const { startsAt, durationMin } = form.values;
  const { times, suitsEveryone } = useSuggestedTimes(invitees, durationMin);
  const otherPlans = usePlans().filter(({ id }) => id !== sessionId);

  const clash = startsAt ? findClash(new Date(startsAt), durationMin, otherPlans) : undefined;
  const fit = suitsEveryone ? 'suitsAll' : 'suitsMost';

  function choose(time: Date) {
    setPicking(false);
    void form.setFieldValue('startsAt', time.toISOString());
    void form.setFieldTouched('startsAt', true, false);
  }

  return (
    <Stack gap="xs">
      <PickerField
        label={t('sessions.plan.when')}
        value={startsAt && formatDayAndTime(startsAt)}
        placeholder={t('sessions.plan.pickTime')}
        icon={CalendarDays}
        error={fieldError(form, 'startsAt')}
        onPress={() => setPicking(true)}
      />
      <ChipRow scroll>
        {times.map(time => (
          <Chip
            key={time.getTime()}
            label={`${formatWeekday(time)} ${formatTime(time)}`}
            highlighted={time.toISOString() === startsAt}
            onPress={() => choose(time)}
          />
        ))}
      </ChipRow>
      {clash ? (
        <IconLine small icon={TriangleAlert} iconTone="danger">
          {t('sessions.plan.clash', {
            title: sessionTitle(clash),
            range: formatTimeRange(clash.startsAt, clash.durationMin),
          })}
        </IconLine>
      ) : (
        <Note>{t(`sessions.plan.${invitees.length > 0 ? fit : 'suitsYou'}`)}</Note>
      )}

      {picking && (
        <DatePicker
          mode="datetime"
          title={t('sessions.plan.pickTime')}
          initial={new Date(startsAt || Date.now())}
          minimum={new Date()}
          maximum={addDays(Date.now(), LIMITS.session.daysAhead)}
          onPick={choose}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
