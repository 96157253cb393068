import type { MemberProfile } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils';
import { MemberTags } from '../member';
import { Avatar, Heading, Note, Stack, Text } from '../ui';
import { bandLabel } from './wording';

interface Props {
  member: MemberProfile;
}

export function ProfileHead({ member }: Props) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <Stack align="center">
        <Avatar person={member} size={96} />
      </Stack>
      <Stack gap="xxs">
        <Heading center title={member.displayName} />
        <Note center>
          {dotted(
            t('profile.memberSince', { year: member.memberSince }),
            bandLabel(member.distanceBand),
          )}
        </Note>
      </Stack>
      <MemberTags center member={member} />
      {Boolean(member.bio) && (
        <Text center tone="soft">
          {member.bio}
        </Text>
      )}
    </Stack>
  );
}
