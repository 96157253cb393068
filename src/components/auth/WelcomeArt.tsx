import type { Goal } from '@liftkin/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, goalColors, radii } from '../../theme';
import { goalIcons } from '../member';
import { Icon, Rings, ScoreRing } from '../ui';

const LARGEST = 340;
const SMALLEST = 150;

const ORBIT: { goal: Goal; angle: number; reach: number; scale: number }[] = [
  { goal: 'endurance', angle: 46, reach: 0.86, scale: 0.15 },
  { goal: 'muscle', angle: 122, reach: 0.72, scale: 0.19 },
  { goal: 'fat_loss', angle: 232, reach: 0.9, scale: 0.14 },
  { goal: 'strength', angle: 302, reach: 0.73, scale: 0.18 },
];

/** Fills the room that the form leaves, and gives way on a small screen. */
export function WelcomeArt() {
  const [size, setSize] = useState(0);

  const satellites = ORBIT.map(({ goal, scale, ...place }) => ({
    ...place,
    node: (
      <View
        style={[
          styles.centred,
          styles.planet,
          { width: size * scale, backgroundColor: goalColors[goal] },
        ]}
      >
        <Icon icon={goalIcons[goal]} color={colors.page} size={(size * scale) / 2} />
      </View>
    ),
  }));

  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, LARGEST))
      }
    >
      {size >= SMALLEST && (
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <Rings size={size} satellites={satellites}>
            <ScoreRing score={100} size={size * 0.3} />
          </Rings>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  planet: { aspectRatio: 1, borderRadius: radii.round },
});
