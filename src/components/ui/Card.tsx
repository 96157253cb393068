import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tint, type Space } from '../../theme';
import { Glow } from './Glow';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface Props {
  /** At most one hero on a screen. Amber is for beginner help. */
  variant?: 'plain' | 'hero' | 'amber' | 'danger';
  gap?: Space;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'plain', gap = 'md', onPress, style, children, ...rest }: Props) {
  const cardStyle = [styles.card, styles[variant], { gap: spacing[gap] }, style];
  const content = (
    <>
      {variant === 'hero' && (
        <>
          <Gradient from={colors.card} to={colors.heroEnd} />
          <Glow x={0} y={0} radius={180} opacity={0.18} />
        </>
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable style={cardStyle} onPress={onPress} {...rest}>
        {content}
      </Touchable>
    );
  }

  return (
    <View role={rest['aria-label'] ? 'group' : undefined} style={cardStyle} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  plain: { backgroundColor: colors.card, borderColor: colors.hairline },
  hero: { backgroundColor: colors.card, borderColor: colors.heroBorder },
  amber: { backgroundColor: tint(colors.amber, 0.07), borderColor: tint(colors.amber, 0.25) },
  danger: { backgroundColor: tint(colors.danger, 0.07), borderColor: tint(colors.danger, 0.25) },
});
