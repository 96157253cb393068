import type { Report } from '@liftkin/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Avatar, IconTile, ListRow, type ListRowProps } from '../ui';
import { subjectName } from './subjects';

interface Props extends Partial<ListRowProps> {
  subject: Pick<Report, 'target' | 'gym'>;
}

export function SubjectRow({ subject, ...row }: Props) {
  const leading = subject.target ? (
    <Avatar person={subject.target} />
  ) : (
    <IconTile icon={Dumbbell} size={44} />
  );

  return <ListRow leading={leading} title={subjectName(subject)} titleVariant="name" {...row} />;
}
