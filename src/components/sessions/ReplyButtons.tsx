import type { Session } from '@liftkin/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useOnline, useServices } from '../../context';
import { useReplyToSession } from '../../queries/sessions';
import { Button, ButtonRow } from '../ui';

interface Props {
  session: Session;
}

export function ReplyButtons({ session: { id, myReply } }: Props) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const online = useOnline();
  const { mutate } = useReplyToSession();

  function answer(reply: 'going' | 'declined') {
    haptics.tick();
    mutate({ id, reply });
  }

  return (
    <ButtonRow>
      {myReply !== 'declined' && (
        <Button
          label={t('sessions.standing.declined')}
          variant="secondary"
          grow={1}
          disabled={!online}
          onPress={() => answer('declined')}
        />
      )}
      {myReply !== 'going' && (
        <Button
          label={t('sessions.standing.going')}
          icon={Check}
          grow={2}
          disabled={!online}
          onPress={() => answer('going')}
        />
      )}
    </ButtonRow>
  );
}
