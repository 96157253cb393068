import type { ReactNode } from 'react';
import { Row } from './Row';

interface Props {
  /** Buttons, each with a `grow`. */
  children: ReactNode;
}

/** Buttons side by side, or one above the other where they do not fit. */
export function ButtonRow({ children }: Props) {
  return (
    <Row gap="sm" align="stretch" wrap>
      {children}
    </Row>
  );
}
