import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** One line that scrolls to the edges of the screen, in place of wrapping. */
  scroll?: boolean;
}

export function ChipRow({ scroll, ...rest }: Props) {
  if (!scroll) return <View style={[styles.row, styles.wrapping]} {...rest} />;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View style={[styles.row, styles.scrolling]} {...rest} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xxs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrolling: { paddingHorizontal: spacing.page },
});
