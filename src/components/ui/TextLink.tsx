import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  tone?: Tone;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, icon, tone = 'accent', small, style, ...rest }: Props) {
  return (
    <Touchable style={[styles.link, style]} {...rest}>
      {icon && <Icon icon={icon} tone={tone} size={sizes.iconSmall} />}
      <Text variant={small ? 'label' : 'strong'} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
  },
});
