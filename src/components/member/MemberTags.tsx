import type { Card, Match } from '@liftkin/domain';
import { StyleSheet } from 'react-native';
import { Row } from '../ui';
import { GoalTag } from './GoalTag';
import { HelpsBeginnersTag } from './HelpsBeginnersTag';
import { LevelTag } from './LevelTag';
import { StyleTag } from './StyleTag';

interface Props {
  /** A card, or one's own profile. */
  member: Pick<Card, 'goal' | 'level' | 'styles' | 'helpsBeginners'> & { match?: Match };
  center?: boolean;
}

export function MemberTags({ member, center }: Props) {
  return (
    <Row wrap justify={center ? 'center' : 'flex-start'} style={styles.tags}>
      <GoalTag goal={member.goal} />
      <LevelTag level={member.level} />
      {member.styles.map(style => (
        <StyleTag
          key={style}
          trainingStyle={style}
          shared={member.match?.sharedStyles.includes(style)}
        />
      ))}
      {member.helpsBeginners && <HelpsBeginnersTag />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 6 },
});
