import type { Card } from '@liftkin/domain';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../utils';
import { IconLine } from '../ui';

const ICONS = { outgoing: Clock, incoming: Hand, packmate: Users };

interface Props {
  member: Card;
}

export function RelationLine({ member: { relation } }: Props) {
  const { t } = useTranslation();
  if (relation.state === 'none') return null;

  const date = relation.state === 'packmate' ? formatShortDate(relation.since) : '';

  return (
    <IconLine small icon={ICONS[relation.state]}>
      {t(`packs.states.${relation.state}`, { date })}
    </IconLine>
  );
}
