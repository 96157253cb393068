import { decisionReason, LIMITS, type ModerationAction } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDecide, type Case } from '../../queries/admin';
import { dotted, useForm } from '../../utils';
import { Button, Chip, ChipRow, FormField, Sheet, SubmitButton, useSheet, useToast } from '../ui';
import { subjectName } from './subjects';

const isSevere = (action: ModerationAction) => action === 'suspend' || action === 'hide_gym';

interface Props {
  action: ModerationAction;
  on: Case;
}

function DecisionForm({ action, on, onDone }: Props & { onDone: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const decide = useDecide(on, () => {
    toast.show(dotted(t(`admin.actions.${action}.done`), subjectName(on)));
    onDone();
  });
  const form = useForm({
    schema: z.object({ reason: decisionReason }),
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => decide.mutateAsync({ action, reason }),
  });

  return (
    <>
      <ChipRow>
        {t(`admin.actions.${action}.usual`, { returnObjects: true }).map(reason => (
          <Chip
            key={reason}
            label={reason}
            highlighted={reason === form.values.reason}
            onPress={() => form.setFieldValue('reason', reason)}
          />
        ))}
      </ChipRow>
      <FormField
        multiline
        form={form}
        name="reason"
        label={t('admin.reason')}
        limit={LIMITS.decisionReason.max}
      />
      <SubmitButton
        form={form}
        variant={isSevere(action) ? 'danger' : undefined}
        label={t(`admin.actions.${action}.label`)}
      />
    </>
  );
}

/** One thing that a moderator can decide, with the sheet that asks why. */
export function DecisionButton({ action, on }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const label = t(`admin.actions.${action}.label`);

  return (
    <>
      <Button
        label={label}
        variant={isSevere(action) ? 'danger' : 'secondary'}
        grow={1}
        onPress={openSheet}
      />
      <Sheet
        {...sheet}
        title={dotted(label, subjectName(on))}
        subtitle={t(`admin.actions.${action}.consequence`)}
      >
        <DecisionForm action={action} on={on} onDone={sheet.onClose} />
      </Sheet>
    </>
  );
}
