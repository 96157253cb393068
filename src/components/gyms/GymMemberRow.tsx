import type { GymMember } from '@liftkin/domain';
import { StatusTag } from '../member';
import { MatchRow } from '../packs/MatchRow';
import { RelationLine } from '../packs/RelationLine';
import { Row } from '../ui';

interface Props {
  member: GymMember;
}

export function GymMemberRow({ member }: Props) {
  return (
    <MatchRow member={member}>
      {member.checkInStatus && (
        <Row>
          <StatusTag status={member.checkInStatus} />
        </Row>
      )}
      {member.relation.state !== 'packmate' && <RelationLine member={member} />}
    </MatchRow>
  );
}
