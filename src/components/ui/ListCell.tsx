import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Section } from './Section';

interface Props {
  heading?: string;
  /** A row of its group's card, rather than a card of its own. */
  grouped?: boolean;
  /** First in the whole list. */
  top: boolean;
  /** First and last in its group. */
  first: boolean;
  last: boolean;
  children: ReactNode;
}

export function ListCell({ heading, grouped, top, first, last, children }: Props) {
  const cell = (
    <View style={grouped && [styles.row, first && styles.firstRow, last && styles.lastRow]}>
      {children}
    </View>
  );

  return (
    <View style={!top && (first || !grouped) && styles.spaced}>
      {first && heading ? <Section title={heading}>{cell}</Section> : cell}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
