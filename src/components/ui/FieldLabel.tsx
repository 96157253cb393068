import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  children?: ReactNode;
}

/** For the eye only: the control below carries the same words as its own label. */
export function FieldLabel({ label, children }: Props) {
  return (
    <Row justify="space-between" style={styles.line}>
      <Text variant="caps" tone="muted" aria-hidden>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.sm, padding: spacing.xxs },
});
