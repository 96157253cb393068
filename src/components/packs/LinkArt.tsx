import type { Card, Person } from '@liftkin/domain';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { colors, motion, radii, spacing } from '../../theme';
import { Avatar, Rings, Row, ScoreRing } from '../ui';

interface Props {
  me: Person;
  packmate: Card;
}

/** Two avatars spring together over their score. */
export function LinkArt({ me, packmate }: Props) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.84, height * 0.36);
  const face = size / 3;

  const apart = useSharedValue(face);
  const fromLeft = useAnimatedStyle(() => ({
    transform: [{ translateX: face / 6 - apart.get() }],
  }));
  const fromRight = useAnimatedStyle(() => ({
    transform: [{ translateX: apart.get() - face / 6 }],
  }));
  const swell = useAnimatedStyle(() => ({
    transform: [{ translateY: face / 2 }, { scale: 1 - apart.get() / face }],
  }));

  useEffect(() => {
    apart.set(withDelay(motion.quick, withSpring(0, motion.bounce)));
  }, [apart]);

  return (
    <Rings size={size}>
      <Row gap="none">
        <Animated.View style={fromLeft}>
          <Avatar person={me} size={face} rim={colors.page} />
        </Animated.View>
        <Animated.View style={fromRight}>
          <Avatar person={packmate} size={face} rim={colors.page} />
        </Animated.View>
      </Row>
      <Animated.View style={[styles.score, swell]}>
        <ScoreRing score={packmate.match.score} size={face * 0.58} />
      </Animated.View>
    </Rings>
  );
}

const styles = StyleSheet.create({
  score: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
