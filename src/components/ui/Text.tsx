import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { tones, typography, type TextVariant, type Tone } from '../../theme';

/** Large type is easy to read already, and at twice its size one word outgrows the screen. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.3, heading: 1.5 };

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour that is not a tone, such as a goal's. */
  color?: string;
  center?: boolean;
  /** Gives every digit the same width, for figures that tick. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  color = tones[tone],
  center,
  tabular,
  flex,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[
        typography[variant],
        styles.text,
        { color },
        center && styles.center,
        tabular && styles.tabular,
        flex && styles.flex,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  flex: { flex: 1 },
});
