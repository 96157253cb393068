import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Action } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

const LOOKS = {
  neutral: { card: 'plain', ink: 'accent' },
  amber: { card: 'amber', ink: 'amber' },
  danger: { card: 'danger', ink: 'danger' },
} as const;

interface Props {
  icon: LucideIcon;
  title?: string;
  body?: string;
  tone?: keyof typeof LOOKS;
  /** Makes the whole callout a button, with a chevron. Give this or `action`, not both. */
  onPress?: () => void;
  action?: Action;
}

export function Callout({ icon, title, body, tone = 'neutral', onPress, action }: Props) {
  const { card, ink } = LOOKS[tone];

  return (
    <Card variant={card} onPress={onPress} style={styles.card}>
      <Row align={action ? 'flex-start' : 'center'}>
        <Icon icon={icon} tone={ink} size={22} />
        <Stack gap="xxs" align="flex-start" flex>
          {Boolean(title) && <Text variant="strong">{title}</Text>}
          {Boolean(body) && (
            <Text variant="small" tone="soft">
              {body}
            </Text>
          )}
          {action && <TextLink tone={ink} style={styles.action} {...action} />}
        </Stack>
        {onPress && <Icon icon={ChevronRight} tone="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  action: { justifyContent: 'flex-start', marginTop: -spacing.xs, marginBottom: -10 },
});
