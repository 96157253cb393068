import { LIMITS, REPORT_REASONS, reportFields, type ReportReason } from '@liftkin/domain';
import Quote from 'lucide-react-native/icons/quote';
import { useTranslation } from 'react-i18next';
import { ReportSent } from '../../components/safety/ReportSent';
import { Callout, FormField, RadioGroup, Screen, SubmitButton } from '../../components/ui';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { useReport } from '../../queries/safety';
import { fieldError, useForm } from '../../utils';

const BLANK: { reason: ReportReason | undefined; note: string } = { reason: undefined, note: '' };

export function ReportScreen({ route: { params: subject } }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const report = useReport(subject);
  const form = useForm({
    schema: reportFields,
    initialValues: BLANK,
    onSubmit: complaint => report.mutateAsync(complaint),
  });

  if (report.isSuccess) return <ReportSent subject={subject} />;

  return (
    <Screen
      back
      gap="lg"
      eyebrow={t('safety.report.title')}
      title={subject.name}
      subtitle={subject.kind === 'member' ? t('safety.report.body') : undefined}
      footer={<SubmitButton form={form} label={t('safety.report.submit')} />}
    >
      {subject.kind === 'member' && Boolean(subject.body) && (
        <Callout icon={Quote} body={subject.body} />
      )}
      <RadioGroup
        title={t('safety.report.reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          ...t(`safety.report.${subject.kind}.${value}`, { returnObjects: true }),
        }))}
        value={form.values.reason}
        error={fieldError(form, 'reason')}
        onChange={reason => form.setFieldValue('reason', reason)}
      />
      <FormField
        multiline
        form={form}
        name="note"
        label={t('safety.report.note')}
        limit={LIMITS.reportNote.max}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
