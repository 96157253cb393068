import { isOver, isYetToStart, LIMITS, type Session, type SessionStage } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useOpenProfile } from '../../navigation/hooks';
import { dotted } from '../../utils';
import { MemberRow } from '../member';
import { ListCard, Section, useSheet } from '../ui';
import { InviteSheet } from './InviteSheet';
import { StandingTag } from './StandingTag';
import { asPerson, attendeesOf } from './wording';

interface Props {
  session: Session;
  stage: SessionStage;
}

export function Attendees({ session, stage }: Props) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const me = useMember();
  const [inviteSheet, invite] = useSheet();

  const people = attendeesOf(session);
  const going = people.filter(({ reply }) => reply === 'going').length;
  const mayInvite =
    session.hostId === me.id &&
    isYetToStart(stage) &&
    session.invites.length < LIMITS.session.invitees;

  return (
    <Section
      title={
        isOver(stage)
          ? t('sessions.detail.invited')
          : t('sessions.detail.coming', { going, total: people.length })
      }
      action={mayInvite ? { label: t('sessions.detail.invite'), onPress: invite } : undefined}
    >
      <ListCard>
        {people.map(attendee => {
          const { userId, level, reply } = attendee;
          const person = asPerson(attendee);

          return (
            <MemberRow
              key={userId}
              member={person}
              subtitle={dotted(
                userId === session.hostId && t('sessions.detail.host'),
                level && t(`training.levels.${level}.label`),
              )}
              trailing={
                stage !== 'cancelled' && (
                  <StandingTag
                    standing={reply === 'pending' && !isYetToStart(stage) ? 'unanswered' : reply}
                  />
                )
              }
              onPress={level && userId !== me.id ? () => openProfile(person) : undefined}
            />
          );
        })}
      </ListCard>
      <InviteSheet {...inviteSheet} session={session} />
    </Section>
  );
}
