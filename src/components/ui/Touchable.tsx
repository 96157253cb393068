import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Ignores presses, as a disabled control does, but keeps its colour. */
  busy?: boolean;
}

/** The base of everything that can be tapped. It is a button unless given another role. */
export function Touchable({ style, disabled, busy, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.42 },
});
