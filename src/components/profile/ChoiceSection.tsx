import type { ReactNode } from 'react';
import { ErrorText, Section, Text, type Action } from '../ui';

interface Props {
  title: string;
  action?: Action;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function ChoiceSection({ hint, error, children, ...section }: Props) {
  return (
    <Section {...section}>
      {children}
      <ErrorText message={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Section>
  );
}
