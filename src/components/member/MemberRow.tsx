import type { Card, Person } from '@liftkin/domain';
import { useLargeText } from '../../utils';
import { Avatar, ListRow, ScoreRing, type ListRowProps } from '../ui';
import { goalAndLevel } from './wording';

interface Props extends Partial<ListRowProps> {
  /** A card brings its goal, level and score as the default subtitle and trailing piece. */
  member: Card | Person;
}

export function MemberRow({ member, ...row }: Props) {
  const largeText = useLargeText();
  const card = 'match' in member ? member : undefined;

  return (
    <ListRow
      title={member.displayName}
      titleVariant="name"
      titleLines={largeText ? 2 : 1}
      subtitle={card && goalAndLevel(card)}
      leading={<Avatar person={member} />}
      trailing={card && !row.actions ? <ScoreRing score={card.match.score} /> : undefined}
      {...row}
    />
  );
}
