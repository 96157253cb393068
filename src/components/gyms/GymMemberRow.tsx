import type { GymMember } from '@liftkin/domain';
import { useOpenProfile } from '../../navigation/hooks';
import { MemberRow, StatusTag } from '../member';
import { RelationLine } from '../packs/RelationLine';
import { Row } from '../ui';

interface Props {
  member: GymMember;
}

export function GymMemberRow({ member }: Props) {
  const openProfile = useOpenProfile();

  return (
    <MemberRow member={member} onPress={() => openProfile(member)}>
      {member.checkInStatus && (
        <Row>
          <StatusTag status={member.checkInStatus} />
        </Row>
      )}
      {member.relation.state !== 'packmate' && <RelationLine member={member} />}
    </MemberRow>
  );
}
