import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tint } from '../../theme';
import { formatWeekday, type Instant } from '../../utils';
import { Text } from './Text';

interface Props {
  date: Instant;
  /** Grey, for what is past or cancelled. */
  muted?: boolean;
}

export function DateTile({ date, muted }: Props) {
  return (
    <View style={[styles.tile, muted && styles.muted]}>
      <Text
        variant="caps"
        tone={muted ? 'soft' : 'accent'}
        maxFontSizeMultiplier={1.3}
        style={styles.weekday}
      >
        {formatWeekday(date)}
      </Text>
      <Text
        variant="heading"
        tone={muted ? 'soft' : 'default'}
        maxFontSizeMultiplier={1.3}
        style={styles.day}
      >
        {new Date(date).getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: tint(colors.accent),
  },
  muted: { backgroundColor: colors.fill },
  weekday: { letterSpacing: 0.8 },
  day: { fontSize: 20, lineHeight: 23 },
});
