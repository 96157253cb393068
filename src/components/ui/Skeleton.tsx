import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, motion, radii, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { ListCard } from './ListCard';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props {
  children: ReactNode;
}

/** Makes the bones inside it pulse together, and says "Loading" once for them all. */
export function Skeleton({ children }: Props) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: motion.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Bone({ width = '100%', height = 12, radius = 'round' }: BoneProps) {
  return <View style={[styles.bone, { width, height, borderRadius: radii[radius] }]} />;
}

function PersonBones({ size }: { size: number }) {
  return (
    <Row>
      <Bone width={size} height={size} />
      <Stack gap="sm" flex>
        <Bone width="45%" height={14} />
        <Bone width="70%" height={10} />
      </Stack>
    </Row>
  );
}

interface ListProps {
  count?: number;
}

export function RowsSkeleton({ count = 5 }: ListProps) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <PersonBones size={44} />
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

export function CardsSkeleton({ count = 2 }: ListProps) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <PersonBones size={60} />
          <Row gap="sm">
            <Bone width={92} height={26} radius="tag" />
            <Bone width={92} height={26} radius="tag" />
          </Row>
          <Bone width="85%" />
          <Bone height={30} radius="tag" />
          <Bone height={sizes.control} radius="control" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  bone: { backgroundColor: colors.fill },
  row: { paddingVertical: spacing.sm },
});
