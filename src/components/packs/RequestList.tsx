import { useTranslation } from 'react-i18next';
import { useOpenProfile } from '../../navigation/hooks';
import { useRequests } from '../../queries/packs';
import { formatAgo } from '../../utils';
import { MemberCard } from '../member';
import { CardsSkeleton, Note, PagedList } from '../ui';
import { EmptyPack } from './EmptyPack';
import { RelationActions } from './RelationActions';

interface Props {
  box: 'incoming' | 'outgoing';
}

export function RequestList({ box }: Props) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const requests = useRequests(box);

  return (
    <PagedList
      animated
      query={requests}
      skeleton={<CardsSkeleton />}
      empty={<EmptyPack tab={box} />}
      footer={<Note center>{t(`packs.notes.${box}`)}</Note>}
      renderItem={({ member, createdAt }) => (
        <MemberCard
          compact
          member={member}
          subtitle={formatAgo(createdAt)}
          onPress={() => openProfile(member)}
        >
          <RelationActions member={member} answers={box === 'incoming'} />
        </MemberCard>
      )}
    />
  );
}
