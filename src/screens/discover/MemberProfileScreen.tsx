import Star from 'lucide-react-native/icons/star';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { TrainTogether } from '../../components/beginners/TrainTogether';
import { ProfileHead } from '../../components/discover/ProfileHead';
import { WhyYouMatch } from '../../components/discover/WhyYouMatch';
import { SlotStrip } from '../../components/member';
import { RelationActions } from '../../components/packs/RelationActions';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { Card, IconLine, Note, OfflineBanner, Screen, SubjectScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useRefetchOnReturn, useWatch } from '../../queries/core';
import { useMemberProfile } from '../../queries/matching';
import { firstName } from '../../utils';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const profile = useMemberProfile(memberId);

  useWatch([memberId]);
  useRefetchOnReturn(profile);

  return (
    <SubjectScreen
      query={profile}
      gone={{ icon: UserX, title: t('match.gone.title'), body: t('match.gone.body') }}
    >
      {member => (
        <Screen
          back
          actions={<SafetyMenu person={member} />}
          banner={<OfflineBanner detail={t('packs.offline')} />}
          refresh={[profile]}
          footer={
            member.canRequest || member.relation.state !== 'none' ? (
              <RelationActions member={member} />
            ) : (
              <Note center>{t('match.cannotAsk', { name: firstName(member.displayName) })}</Note>
            )
          }
        >
          <ProfileHead member={member} />
          <WhyYouMatch member={member} />
          <TrainTogether member={member} />
          <Card>
            <SlotStrip member={member} />
            {member.sharedGyms.map(gym => (
              <IconLine key={gym.id} small filled icon={Star} iconTone="amber">
                {t('match.sharedGym', { gym: gym.name })}
              </IconLine>
            ))}
          </Card>
        </Screen>
      )}
    </SubjectScreen>
  );
}
