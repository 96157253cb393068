import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';

interface Props {
  children: ReactNode;
  'aria-label'?: string;
}

/** One card around a few rows. */
export function ListCard(props: Props) {
  return <Card gap="none" style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
