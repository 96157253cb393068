import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant, type Tone } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  titleLines?: number;
  subtitleLines?: number;
  icon?: LucideIcon;
  /** The icon's colour. Danger colours the title too. */
  tone?: Tone;
  /** An avatar or a tile in place of the icon. */
  leading?: ReactNode;
  /** Something to read at the end of the row. A row that opens has a chevron there by default. */
  trailing?: ReactNode;
  /** Controls of their own, kept outside the pressable part. */
  actions?: ReactNode;
  /** Tags or the like under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleVariant = 'strong',
  subtitle,
  titleLines,
  subtitleLines,
  icon,
  tone,
  leading,
  trailing,
  actions,
  children,
  ...press
}: ListRowProps) {
  const hasChevron = press.onPress && trailing === undefined && !actions;

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap="xxs" flex>
        <Text
          variant={titleVariant}
          tone={tone === 'danger' ? tone : 'default'}
          numberOfLines={titleLines}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  return (
    <Row gap="sm">
      {press.onPress ? (
        <Touchable style={styles.main} {...press}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  trailing: { maxWidth: '42%' },
});
