import { isOver, type Session, type SessionStage } from '@liftkin/domain';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { dotted, firstName, formatDay, formatLongDate, formatTimeRange } from '../../utils';
import { gymAndAddress } from '../gyms/wording';
import { Card, Heading, IconLine, Text } from '../ui';
import { sessionTitle } from './wording';

interface Props {
  session: Session;
  stage: SessionStage;
}

export function SessionSummary({ session, stage }: Props) {
  const { t } = useTranslation();
  const me = useMember();
  const { gym, host, startsAt, durationMin } = session;

  const when =
    stage === 'ahead' || stage === 'soon' ? formatDay(startsAt) : t(`sessions.standing.${stage}`);
  const who =
    host?.userId === me.id
      ? t('sessions.detail.youHost')
      : host && t('sessions.detail.hostedBy', { name: firstName(host.displayName) });

  return (
    <Card variant={isOver(stage) ? 'plain' : 'hero'}>
      <Text variant="caps" tone={stage === 'cancelled' ? 'danger' : 'accent'}>
        {dotted(when, who)}
      </Text>
      <Heading title={sessionTitle(session)} />
      <IconLine icon={Clock}>
        {dotted(formatLongDate(startsAt), formatTimeRange(startsAt, durationMin))}
      </IconLine>
      <IconLine icon={MapPin}>{gymAndAddress(gym)}</IconLine>
    </Card>
  );
}
