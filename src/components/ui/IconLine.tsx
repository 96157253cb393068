import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  iconTone?: Tone;
  filled?: boolean;
  tone?: Tone;
  small?: boolean;
  children: ReactNode;
}

/** One fact, led by an icon: a time, an address, a note. */
export function IconLine({
  icon,
  iconTone = 'accent',
  filled,
  tone = 'soft',
  small,
  children,
}: Props) {
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} tone={iconTone} filled={filled} size={small ? sizes.iconSmall : 18} />
      </View>
      <Text variant={small ? 'small' : 'body'} tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
});
