import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { useLargeText } from '../../utils';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
  /** An avatar or a drawing in place of the icon. */
  leading?: ReactNode;
  /** Small and centred, three to a line of a wrapping row. */
  tile?: boolean;
  disabled?: boolean;
}

export function OptionCard({
  title,
  description,
  selected,
  role = 'radio',
  icon,
  leading,
  tile,
  ...rest
}: Props) {
  const largeText = useLargeText();
  const layout = tile ? [styles.tile, largeText && styles.wideTile] : styles.line;

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.card, layout, selected && styles.selected]}
      {...rest}
    >
      {icon ? <Icon icon={icon} tone={selected ? 'accent' : 'muted'} /> : leading}
      <Stack gap="none" flex={!tile}>
        <Text variant={tile ? 'label' : 'strong'} center={tile}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="small" tone="muted" center={tile}>
            {description}
          </Text>
        )}
      </Stack>
      <View style={tile ? styles.cornerTick : styles.tick}>
        {selected && <Icon icon={Check} tone="accent" size={tile ? 14 : sizes.icon} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    minHeight: 52,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14 },
  tile: { flexBasis: '30%', flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
  wideTile: { flexBasis: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  tick: { width: sizes.icon },
  cornerTick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
