import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, type Space } from '../../theme';
import { BackButton } from './BackButton';
import { Glow } from './Glow';
import { Heading } from './Heading';
import { Row } from './Row';
import { Stack } from './Stack';
import { useRefreshControl, type Refreshable } from './useRefreshControl';

interface Props {
  title?: string;
  eyebrow?: string;
  subtitle?: string;
  /** Shows a back button. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Fills the top bar between the back button and the actions. */
  header?: ReactNode;
  /** Under the title: an offline banner. */
  banner?: ReactNode;
  /** Under the banner: tabs, chips or a search field. */
  toolbar?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list, which gets the whole body, without margins. */
  scroll?: boolean;
  /** The queries that a pull refetches. */
  refresh?: readonly Refreshable[];
  gap?: Space;
  children?: ReactNode;
}

export function Screen({
  title,
  eyebrow,
  subtitle,
  back,
  actions,
  header,
  banner,
  toolbar,
  footer,
  scroll = true,
  refresh = [],
  gap,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(refresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: Math.max(insets.top, spacing.md) + spacing.sm,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const buttons = actions && <Row gap="sm">{actions}</Row>;
  const hasBar = Boolean(back || header || (actions && title === undefined));

  const bar = hasBar && (
    <Row style={styles.block}>
      {back && <BackButton onPress={back === true ? undefined : back} />}
      <Stack flex>{header}</Stack>
      {buttons}
    </Row>
  );

  // The empty last child turns the gap into a margin that is there only when something is drawn.
  const head = (
    <Stack style={styles.margins}>
      {title !== undefined && (
        <Row align="flex-end">
          <Stack flex>
            <Heading title={title} eyebrow={eyebrow} subtitle={subtitle} />
          </Stack>
          {!hasBar && buttons}
        </Row>
      )}
      {banner}
      {toolbar}
      <View />
    </Stack>
  );

  const foot = footer && (
    <Stack
      gap="sm"
      style={[styles.margins, styles.footer, scroll && styles.ruled]}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </Stack>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scroll}
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <Glow x={72} y={48} radius={270} opacity={0.2} />
      <View style={[styles.fill, safeArea]}>
        {bar}
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.huge}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            tabIndex={0}
          >
            {head}
            <Stack gap={gap} style={[styles.grow, styles.margins, styles.body]}>
              {children}
            </Stack>
          </KeyboardAwareScrollView>
        ) : (
          <>
            {head}
            <View style={styles.fill}>{children}</View>
          </>
        )}
        <KeyboardStickyView enabled={scroll} offset={{ opened: bottomInset }}>
          {foot}
        </KeyboardStickyView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  margins: { paddingHorizontal: spacing.page },
  block: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  body: { paddingBottom: spacing.xxl },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.lg, backgroundColor: colors.page },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
});
