import type { Card as MemberCard } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../queries/gyms';
import { dotted, formatTime } from '../../utils';
import { Card, DateTile, Icon, Row, Stack, Text } from '../ui';
import { useSuggestedTimes } from './useSuggestedTimes';

interface Props {
  member: MemberCard;
}

/** Opens the planner with a packmate, a time and a gym filled in. */
export function SuggestedSession({ member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gym = useFavorites([member.id]).data?.items[0];
  const { times, suitsEveryone } = useSuggestedTimes([member]);

  const [start] = times;
  if (!start) return null;

  const plan = { inviteeIds: [member.id], gym, startsAt: start.toISOString() };

  return (
    <Card onPress={() => navigation.navigate('PlanSession', plan)}>
      <Row>
        <DateTile date={start} />
        <Stack gap="xs" flex>
          <Text variant="caps" tone="muted">
            {t(`sessions.suggestion.${suitsEveryone ? 'shared' : 'unshared'}`)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {dotted(formatTime(start), gym?.name)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
    </Card>
  );
}
