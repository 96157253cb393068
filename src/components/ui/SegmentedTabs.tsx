import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { dotted } from '../../utils';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value: current,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ value, label, count = 0 }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === current}
          style={styles.tab}
          onPress={() => onChange(value)}
        >
          <View style={[styles.face, value === current && styles.selected]}>
            <Text variant="label" tone={value === current ? 'accent' : 'muted'} center>
              {dotted(label, count > 0 && String(count))}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, minHeight: sizes.touch, paddingVertical: spacing.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.floating },
});
