import { characterCount, LIMITS, messageBody } from '@liftkin/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftEdited } from '../../store/drafts';
import { colors, sizes, spacing, typography } from '../../theme';
import { Counter, IconButton, Row, Stack, Text } from '../ui';
import { useSendMessage } from './useSendMessage';

const COUNTER_FROM = LIMITS.message.max * 0.9;

interface Props {
  conversationId: string;
}

/** The text lives in the store as a draft, which only this component and the Chats row follow. */
export function Composer({ conversationId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const send = useSendMessage(conversationId);
  const text = useAppSelector(state => state.drafts[conversationId] ?? '');
  const { data: body } = messageBody.safeParse(text);

  const setText = (next: string) => dispatch(draftEdited({ conversationId, text: next }));

  function submit() {
    if (!body) return;

    setText('');
    void send(body);
  }

  return (
    <Row gap="sm" align="flex-end">
      <View style={styles.box}>
        <Text aria-hidden style={[styles.text, styles.sizer]}>{`${text} `}</Text>
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          value={text}
          style={[StyleSheet.absoluteFill, typography.body, styles.text]}
          onChangeText={setText}
        />
      </View>
      <Stack gap="xs" align="center">
        {characterCount(text) >= COUNTER_FROM && <Counter text={text} limit={LIMITS.message.max} />}
        <IconButton
          icon={ArrowUp}
          label={t('chat.send')}
          variant="primary"
          disabled={!body}
          onPress={submit}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    maxHeight: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.card,
  },
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
  /** An unseen copy of the text, which makes the box grow and shrink with it. */
  sizer: { opacity: 0 },
});
