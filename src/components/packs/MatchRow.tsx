import type { Card } from '@liftkin/domain';
import { useOpenProfile } from '../../navigation/hooks';
import { useRoomy } from '../../utils';
import { MemberRow } from '../member';
import { ScoreRing, type ListRowProps } from '../ui';
import { RelationActions } from './RelationActions';

interface Props extends Pick<ListRowProps, 'subtitle' | 'children'> {
  member: Card;
}

/** A member with their score and, where there is room, the next thing to do about them. */
export function MatchRow({ member, ...row }: Props) {
  const openProfile = useOpenProfile();
  const roomy = useRoomy();

  return (
    <MemberRow
      member={member}
      trailing={<ScoreRing score={member.match.score} />}
      actions={roomy && <RelationActions member={member} icons={1} />}
      onPress={() => openProfile(member)}
      {...row}
    />
  );
}
