import type { Home } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Timed } from '../../queries/checkIns';
import { colors, radii } from '../../theme';
import { formatTime } from '../../utils';
import { TimeLeft, TimeLeftBar } from '../gyms/TimeLeft';
import { useCheckInAudience } from '../gyms/useCheckInAudience';
import { AvatarStack, Button, Card, Row, Stack, Tag, Text } from '../ui';

interface Props {
  checkIn: Timed<NonNullable<Home['checkIn']>>;
}

export function CheckInCard({ checkIn }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audience, remedy } = useCheckInAudience();
  const { gym, deadline, endsAt, others, othersCount } = checkIn;

  return (
    <Card variant="hero">
      <Row justify="space-between" wrap>
        <Row gap="sm">
          <View style={styles.dot} />
          <Text variant="caps" tone="accent">
            {t('home.checkedIn.label')}
          </Text>
        </Row>
        <Tag label={t(`gyms.exposure.${audience}`)} icon={remedy ? EyeOff : Eye} />
      </Row>

      <Stack gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {gym.name}
        </Text>
        <Row gap="sm" align="baseline" wrap>
          <Text variant="display" tabular>
            <TimeLeft deadline={deadline} />
          </Text>
          <Text tone="soft">{t('home.checkedIn.until', { time: formatTime(endsAt) })}</Text>
        </Row>
        <TimeLeftBar deadline={deadline} />
      </Stack>

      <Row gap="sm">
        {othersCount > 0 && <AvatarStack people={others} />}
        <Text variant="label" flex>
          {t('home.checkedIn.others', { count: othersCount })}
        </Text>
        <Button
          small
          label={t(othersCount > 0 ? 'home.checkedIn.seeWho' : 'home.checkedIn.open')}
          onPress={() => navigation.navigate('GymDetail', { gymId: gym.id })}
        />
      </Row>
      {remedy && <Button {...remedy.action} icon={Eye} variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
});
