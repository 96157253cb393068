import type { ReactNode } from 'react';
import { Text } from './Text';

interface Props {
  center?: boolean;
  children: ReactNode;
}

/** Small print. */
export function Note(props: Props) {
  return <Text variant="small" tone="muted" {...props} />;
}
