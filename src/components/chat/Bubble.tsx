import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatDay } from '../../utils';
import { Row, Stack, Text, Touchable } from '../ui';
import { BubbleFoot } from './BubbleFoot';
import type { Line } from './lines';

interface Props extends Line {
  conversationId: string;
  /** Names the sender, as a group chat must. */
  named: boolean;
  onMenu: (line: Line) => void;
}

export const Bubble = memo(({ conversationId, named, onMenu, ...line }: Props) => {
  const { t } = useTranslation();
  const mine = line.progress !== undefined;
  const tone = line.body ? 'default' : 'muted';

  return (
    <View>
      {line.startsDay && (
        <Text center variant="caps" tone="muted" style={styles.divider}>
          {formatDay(line.sentAt)}
        </Text>
      )}
      {line.firstUnread && (
        <Row style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="caps" tone="accent">
            {t('chat.newMessages')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}

      <Stack
        gap="xs"
        align={mine ? 'flex-end' : 'flex-start'}
        style={line.startsGroup ? styles.apart : styles.close}
      >
        {named && !mine && line.startsGroup && (
          <Text variant="label" tone="soft">
            {line.senderName}
          </Text>
        )}
        <Touchable
          accessibilityHint={t('chat.messageHint')}
          style={[
            styles.bubble,
            mine ? styles.mine : styles.theirs,
            line.endsGroup && (mine ? styles.myTail : styles.theirTail),
          ]}
          onLongPress={() => onMenu(line)}
        >
          <Text tone={mine ? 'onAccent' : tone}>{line.body || t('chat.erased')}</Text>
        </Touchable>
        {line.endsGroup && <BubbleFoot line={line} conversationId={conversationId} />}
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { marginTop: spacing.lg, marginBottom: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.heroBorder },
  apart: { marginTop: spacing.sm },
  close: { marginTop: spacing.xxs + 1 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
  mine: { backgroundColor: colors.accent },
  theirs: { backgroundColor: colors.raised },
  myTail: { borderBottomRightRadius: spacing.xs },
  theirTail: { borderBottomLeftRadius: spacing.xs },
});
