import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { formatDayAndTime } from '../../utils';
import { useSafetyActions } from '../safety/useSafetyActions';
import { ActionSheet, useToast, type MenuAction } from '../ui';
import type { Line } from './lines';

interface Props {
  line: Line | null;
  onClose: () => void;
}

/** What a long press on a message offers. */
export function MessageMenu({ line, onClose }: Props) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const safety = useSafetyActions();

  function actionsFor({ id, body, senderId, senderName, progress }: Line): MenuAction[] {
    const copy = {
      label: t('chat.copy'),
      icon: Copy,
      onPress: () => sharing.copy(body).then(() => toast.show(t('chat.copied'))),
    };

    return progress
      ? [copy]
      : [
          copy,
          ...safety.actionsFor({ id: senderId, displayName: senderName }, { messageId: id, body }),
        ];
  }

  return (
    <>
      <ActionSheet
        open={line !== null}
        title={t('chat.message')}
        subtitle={line ? formatDayAndTime(line.sentAt) : undefined}
        actions={line ? actionsFor(line) : []}
        onClose={onClose}
      />
      {safety.sheet}
    </>
  );
}
