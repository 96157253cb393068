import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '../../theme';
import { Glow } from './Glow';

const RINGS = [
  { scale: 1, opacity: 0.12 },
  { scale: 0.7, opacity: 0.2 },
];

interface Satellite {
  /** Degrees clockwise from twelve o'clock. */
  angle: number;
  /** 1 is on the outer ring, 0.7 on the inner. */
  reach: number;
  node: ReactNode;
}

interface Props {
  size: number;
  color?: string;
  satellites?: readonly Satellite[];
  /** Drawn at the centre. */
  children: ReactNode;
}

function offsetOf({ angle, reach }: Satellite, radius: number) {
  const radians = (angle * Math.PI) / 180;

  return [
    { translateX: Math.sin(radians) * reach * radius },
    { translateY: -Math.cos(radians) * reach * radius },
  ];
}

/** The app's motif: glowing concentric rings, with things in orbit. */
export function Rings({ size, color = colors.accent, satellites = [], children }: Props) {
  const radius = size / 2;

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Glow x={radius} y={radius} radius={radius} opacity={0.22} color={color} />
      {RINGS.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { width: size * scale, height: size * scale, borderColor: tint(color, opacity) },
          ]}
        />
      ))}
      {children}
      {satellites.map(satellite => (
        <View
          key={satellite.angle}
          style={[styles.satellite, { transform: offsetOf(satellite, radius) }]}
        >
          {satellite.node}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.round, borderWidth: 1 },
  satellite: { position: 'absolute' },
});
