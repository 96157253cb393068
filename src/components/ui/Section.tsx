import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, typography, type Space } from '../../theme';
import type { Action } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface Props {
  title: string;
  action?: Action;
  gap?: Space;
  children?: ReactNode;
}

export function Section({ title, action, gap = 'sm', children }: Props) {
  return (
    <Stack gap={gap}>
      <Row style={styles.head}>
        <Text role="heading" aria-level={2} variant="caps" tone="muted" flex>
          {title}
        </Text>
        {action && <TextLink small style={styles.action} {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: {
    zIndex: 1,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  // The link keeps its full target without making the line any taller.
  action: {
    justifyContent: 'flex-end',
    maxWidth: '50%',
    marginVertical: (typography.caps.lineHeight - sizes.touch) / 2,
  },
});
