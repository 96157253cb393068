import { SECOND } from '@liftkin/domain';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../src/components/ui';
import { colors, radii, spacing } from '../../../src/theme';
import { formatTime, useNow } from '../../../src/utils';
import { usePhoneState, type Phone } from '../phone/phones';

const SCREEN = { width: 390, height: 844 };
const BEZEL = 8;

export const FRAME = { width: SCREEN.width + 2 * BEZEL, height: SCREEN.height + 2 * BEZEL };

interface Props {
  phone: Phone;
  scale: number;
  highlighted: boolean;
}

export function PhoneFrame({ phone, scale, highlighted }: Props) {
  const { online } = usePhoneState(phone);
  const now = useNow(10 * SECOND);

  return (
    <View style={{ width: FRAME.width * scale, height: FRAME.height * scale }}>
      <View style={[styles.body, highlighted && styles.highlighted, { transform: [{ scale }] }]}>
        <iframe src="/" name={phone.name} title={phone.name} {...SCREEN} />
        <Row aria-hidden gap="sm" style={styles.statusBar}>
          <Text variant="strong" flex>
            {formatTime(now)}
          </Text>
          <Icon icon={online ? Wifi : Plane} size={17} />
          <Icon icon={BatteryFull} size={22} />
        </Row>
        <View style={styles.homeBar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    ...FRAME,
    overflow: 'hidden',
    borderWidth: BEZEL,
    borderRadius: 52,
    borderColor: colors.floating,
    backgroundColor: colors.page,
    transformOrigin: 'top left',
  },
  highlighted: { boxShadow: `0 0 0 2px ${colors.accent}` },
  statusBar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.xxxl,
    right: spacing.xxxl,
    pointerEvents: 'none',
  },
  homeBar: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.soft,
    pointerEvents: 'none',
  },
});
