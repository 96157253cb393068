import { LEVELS, type Level } from '@liftkin/domain';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../theme';
import { Row } from '../ui';

interface Props {
  level: Level;
  tone?: Tone;
}

export function LevelBars({ level, tone = 'default' }: Props) {
  const rank = LEVELS.indexOf(level);

  return (
    <Row gap="xxs" align="flex-end" aria-hidden>
      {LEVELS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.bar,
            { height: 6 + index * 3, backgroundColor: index <= rank ? tones[tone] : colors.faint },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: 3, borderRadius: 1 },
});
