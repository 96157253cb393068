import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** A value is drawn inside text, so it may be a component that returns a ticking string. */
  stats: readonly { label: string; value: ReactNode }[];
}

export function StatStrip({ stats }: Props) {
  return (
    <Card gap="none" style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <Stack
          key={label}
          accessible
          gap="xxs"
          flex
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text variant="heading" center tabular>
            {value}
          </Text>
          <Text variant="caps" tone="muted" center maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  label: { letterSpacing: 0.8 },
});
