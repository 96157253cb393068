import type { ModerationAction, Report } from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, leadingWith } from '../../utils';
import { ButtonRow, Card, Note, Section, Stack, Text, TextLink } from '../ui';
import { DecisionButton } from './DecisionButton';
import { ReportDetails } from './ReportDetails';
import { SubjectRow } from './SubjectRow';
import { rulingLine, subjectName, subjectState } from './subjects';

const SHOWN_AT_FIRST = 2;

function actionsOn({ target }: Report): ModerationAction[] {
  if (!target) return ['dismiss', 'hide_gym'];
  if (target.status !== 'active') return ['dismiss'];

  return target.photoUrl
    ? ['dismiss', 'warn', 'remove_photo', 'suspend']
    : ['dismiss', 'warn', 'suspend'];
}

interface Props {
  first: Report;
  /** Every open report on the same subject, the first included. */
  reports: Report[];
}

/** One person or gym. A decision closes all of their reports. */
export function CaseCard({ first, reports }: Props) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const shown = leadingWith(
    reports,
    ({ reason, involvesMinor }) => reason === 'harassment' || involvesMinor,
  ).slice(0, expanded ? undefined : SHOWN_AT_FIRST);
  const openCase = { target: first.target, gym: first.gym, reportIds: reports.map(({ id }) => id) };

  return (
    <Card aria-label={subjectName(first)}>
      <SubjectRow
        subject={first}
        subtitle={dotted(t('admin.reports', { count: reports.length }), subjectState(first))}
      />
      {shown.map(report => (
        <ReportDetails key={report.id} report={report} />
      ))}
      {reports.length > shown.length && (
        <TextLink
          label={t('admin.showAll', { count: reports.length })}
          onPress={() => setExpanded(true)}
        />
      )}

      {first.earlierDecisions.length > 0 && (
        <Section title={t('admin.earlier')}>
          {first.earlierDecisions.map(decision => (
            <Stack key={decision.id} gap="none">
              <Text tone="soft">{decision.reason}</Text>
              <Note>{rulingLine(decision)}</Note>
            </Stack>
          ))}
        </Section>
      )}

      <ButtonRow>
        {actionsOn(first).map(action => (
          <DecisionButton key={action} action={action} on={openCase} />
        ))}
      </ButtonRow>
    </Card>
  );
}
