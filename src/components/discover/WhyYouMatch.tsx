import { FULL_POINTS, type MemberProfile } from '@liftkin/domain';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { Card, IconButton, Note, ProgressBar, Row, ScoreRing, Stack, Text, useSheet } from '../ui';
import { HowMatchingWorks } from './HowMatchingWorks';
import { matchHeadline, matchReasons, SCORE_PARTS } from './wording';

interface Props {
  member: MemberProfile;
}

export function WhyYouMatch({ member }: Props) {
  const { t } = useTranslation();
  const reasons = matchReasons(useMember(), member);
  const [explanation, explain] = useSheet();
  const { match } = member;

  return (
    <Card gap="lg">
      <Row>
        <ScoreRing score={match.score} size={58} />
        <Stack gap="xxs" flex>
          <Text variant="caps" tone="accent">
            {t('match.why')}
          </Text>
          <Text variant="name">{matchHeadline(match)}</Text>
        </Stack>
        <IconButton
          icon={Info}
          label={t('match.how.title')}
          variant="quiet"
          tone="muted"
          onPress={explain}
        />
      </Row>

      {SCORE_PARTS.map(part => (
        <Stack key={part} gap="xs">
          <Row justify="space-between">
            <Text variant="strong">{t(`match.parts.${part}`)}</Text>
            <Text variant="strong">
              {match[part]}
              <Text variant="strong" tone="muted">
                {t('match.outOf', { full: FULL_POINTS[part] })}
              </Text>
            </Text>
          </Row>
          <ProgressBar
            value={match[part]}
            max={FULL_POINTS[part]}
            label={t(`match.parts.${part}`)}
          />
          <Note>{reasons[part]}</Note>
        </Stack>
      ))}

      <HowMatchingWorks {...explanation} />
    </Card>
  );
}
