import type { Person } from '@liftkin/domain';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  people: readonly Person[];
  max?: number;
  size?: number;
  /** The colour behind the stack. */
  rim?: string;
}

export function AvatarStack({ people, max = 3, size = 30, rim = colors.card }: Props) {
  const overlap = { marginLeft: -size / 3 };

  return (
    <Row gap="none" aria-hidden>
      {people.slice(0, max).map((person, index) => (
        <View key={person.id} style={index > 0 && overlap}>
          <Avatar person={person} size={size} rim={rim} />
        </View>
      ))}
      {people.length > max && (
        <Text variant="label" tone="soft" style={styles.more}>
          +{people.length - max}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  more: { marginLeft: spacing.xs },
});
