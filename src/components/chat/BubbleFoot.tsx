import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../store';
import { messageRemoved } from '../../store/outbox';
import { spacing } from '../../theme';
import { dotted, formatTime } from '../../utils';
import { ErrorText, Icon, Row, Stack, Text, TextLink } from '../ui';
import type { Line } from './lines';
import { useSendMessage } from './useSendMessage';

const ICONS = { sending: Clock, sent: Check, delivered: CheckCheck, read: CheckCheck };

interface Props {
  line: Line;
  conversationId: string;
}

function Refusal({ line: { id, body, refusal }, conversationId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const send = useSendMessage(conversationId);

  return (
    <Stack gap="none" align="flex-end">
      <ErrorText message={dotted(t('chat.progress.refused'), refusal)} />
      <Row gap="xl">
        <TextLink small label={t('common.retry')} icon={RotateCw} onPress={() => send(body, id)} />
        <TextLink
          small
          label={t('common.delete')}
          icon={Trash}
          tone="soft"
          onPress={() => dispatch(messageRemoved(id))}
        />
      </Row>
    </Stack>
  );
}

/** Under a group of bubbles: when it was sent and, for one's own, how far it has got. */
export function BubbleFoot(props: Props) {
  const { t } = useTranslation();
  const { progress, sentAt } = props.line;
  if (progress === 'refused') return <Refusal {...props} />;

  return (
    <Row gap="xs" style={styles.foot}>
      {progress !== 'sending' && (
        <Text variant="micro" tone="muted">
          {formatTime(sentAt)}
        </Text>
      )}
      {progress && (
        <>
          <Icon icon={ICONS[progress]} tone={progress === 'read' ? 'accent' : 'muted'} size={14} />
          <Text variant="micro" tone="muted">
            {t(`chat.progress.${progress}`)}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: spacing.xs },
});
