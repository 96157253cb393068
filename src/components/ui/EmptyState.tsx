import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body?: string;
  action?: Action;
  secondaryAction?: Action;
  /** Further suggestions, at full width below the buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, action, secondaryAction, children }: Props) {
  return (
    <Stack gap="xl" justify="center" style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Stack gap="sm" style={styles.column}>
        <Text role="heading" aria-level={1} variant="heading" center>
          {title}
        </Text>
        {Boolean(body) && (
          <Text tone="soft" center>
            {body}
          </Text>
        )}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="sm" style={[styles.column, styles.buttons]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.lg },
  column: { alignSelf: 'center', maxWidth: 288 },
  buttons: { minWidth: 232 },
});
