import type { Conversation } from '@liftkin/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMemberProfile } from '../../queries/matching';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftEdited } from '../../store/drafts';
import { spacing } from '../../theme';
import { Openers } from '../beginners/Openers';
import { GuideTip } from '../guide/GuideTip';
import { EmptyState } from '../ui';

interface Props {
  conversation: Conversation;
}

function FirstMessage({ conversationId, memberId }: { conversationId: string; memberId: string }) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.drafts[conversationId] ?? '');
  const member = useMemberProfile(memberId).data;

  return (
    <>
      <GuideTip page="meetingSafely" />
      {member && (
        <Openers
          member={member}
          draft={draft}
          onChange={text => dispatch(draftEdited({ conversationId, text }))}
        />
      )}
    </>
  );
}

export function EmptyChat({ conversation: { id, kind, people, readOnly } }: Props) {
  const { t } = useTranslation();
  const [other] = people;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {kind === 'session' ? (
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.groupEmpty.title')}
          body={t('chat.groupEmpty.body')}
        />
      ) : (
        other && !readOnly && <FirstMessage conversationId={id} memberId={other.id} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
});
