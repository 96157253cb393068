import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radii } from '../../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

interface Props {
  title: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ title, description, icon, value, onChange, disabled }: Props) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: motion.quick }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={description}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB + TRAVEL + RIM * 2,
    padding: RIM,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: THUMB, height: THUMB, borderRadius: radii.round, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.onAccent },
});
