import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Space } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  flex?: boolean;
}

export function Stack({ gap = 'md', align, justify, flex, style, ...rest }: StackProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };

  return <View style={[layout, flex && styles.flex, style]} {...rest} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
});
