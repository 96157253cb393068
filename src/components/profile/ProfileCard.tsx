import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../context';
import { MemberTags, SlotStrip } from '../member';
import { Avatar, Button, Card, Row, Stack, Text } from '../ui';

interface Props {
  member: Member;
  onEdit: () => void;
}

export function ProfileCard({ member, onEdit }: Props) {
  const { t } = useTranslation();

  return (
    <Card variant="hero" gap="lg">
      <Row gap="lg">
        <Avatar person={member} size={72} />
        <Stack gap="xxs" flex>
          <Text role="heading" aria-level={2} variant="heading">
            {member.displayName}
          </Text>
          <Text tone="soft">{t('profile.memberSince', { year: member.memberSince })}</Text>
        </Stack>
      </Row>
      <MemberTags member={member} />
      {Boolean(member.bio) && <Text tone="soft">{member.bio}</Text>}
      <SlotStrip member={member} />
      <Button label={t('profile.edit')} icon={Pencil} onPress={onEdit} />
    </Card>
  );
}
