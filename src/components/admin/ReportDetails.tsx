import type { Report } from '@liftkin/domain';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { dotted, formatAgo, formatTime } from '../../utils';
import { Avatar, Note, Row, Stack, Tag, Text } from '../ui';

interface Props {
  report: Report;
}

function Evidence({ report: { evidence, target } }: Props) {
  const { t } = useTranslation();
  const { name, text, photoUrl, messages } = evidence;

  if (messages.length === 0) {
    return (
      <Row align="flex-start">
        {target && photoUrl && <Avatar person={{ ...target, photoUrl }} size={72} />}
        <Stack gap="xxs" flex>
          <Text variant="micro" tone="muted">
            {t('admin.asReported')}
          </Text>
          <Text variant="strong">{name}</Text>
          {Boolean(text) && <Text tone="soft">{text}</Text>}
        </Stack>
      </Row>
    );
  }

  return messages.map(({ from, body, sentAt, reported }, index) => (
    <Stack key={index} gap="xxs" style={reported && styles.reported}>
      <Text variant="micro" tone={reported ? 'danger' : 'muted'}>
        {dotted(
          from === 'target' ? name : t(`admin.speakers.${from}`),
          formatTime(sentAt),
          reported && t('admin.reportedMessage'),
        )}
      </Text>
      <Text tone={reported ? 'default' : 'soft'}>{body}</Text>
    </Stack>
  ));
}

export function ReportDetails({ report }: Props) {
  const { t } = useTranslation();
  const { reason, note, gym, involvesMinor, reporterName, createdAt } = report;

  return (
    <Stack gap="sm">
      <Row gap="sm" wrap>
        <Tag
          label={t(`safety.report.${gym ? 'gym' : 'member'}.${reason}.label`)}
          icon={Flag}
          tone={reason === 'harassment' ? 'danger' : 'default'}
        />
        {involvesMinor && <Tag label={t('admin.minor')} icon={ShieldAlert} tone="danger" />}
      </Row>
      <Note>{dotted(t('admin.from', { name: reporterName }), formatAgo(createdAt))}</Note>
      {note !== null && <Text>{t('admin.quoted', { text: note })}</Text>}
      <Stack gap="sm" style={styles.evidence}>
        <Evidence report={report} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  evidence: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.page },
  reported: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderColor: colors.danger },
});
