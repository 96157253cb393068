import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

interface Props {
  count: number;
  tone?: 'badge' | 'accent';
  style?: StyleProp<ViewStyle>;
}

/** A count of things waiting. Draws nothing at zero. */
export function Badge({ count, tone = 'badge', style }: Props) {
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }, style]}>
      <Text variant="micro" color={colors.page} maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  count: { fontWeight: '800' },
});
