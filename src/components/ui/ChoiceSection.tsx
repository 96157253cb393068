import type { ReactNode } from 'react';
import type { Action } from './Button';
import { ErrorText } from './ErrorText';
import { Section } from './Section';
import { Text } from './Text';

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
