import type { CheckIn, Gym, GymMember } from '@liftkin/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Timed } from '../../queries/checkIns';
import { itemsOf, useRefetchOnReturn } from '../../queries/core';
import { useGymMembers } from '../../queries/gyms';
import { formatNumber } from '../../utils';
import { GuideTip } from '../guide/GuideTip';
import { Callout, EmptyState, Heading, PagedList, RowsSkeleton, StatStrip } from '../ui';
import { GymMemberRow } from './GymMemberRow';
import { MyPresence } from './MyPresence';
import { TimeLeft } from './TimeLeft';
import { howFar } from './wording';

const isPackmate = ({ relation }: GymMember) => relation.state === 'packmate';

interface Props {
  gym: Gym;
  /** The viewer's check-in, if it is at this gym. */
  checkIn: Timed<CheckIn> | undefined;
}

export function GymRoster({ gym, checkIn }: Props) {
  const { t } = useTranslation();
  const roster = useGymMembers(gym.id);
  const named = itemsOf(roster.data);
  const count = roster.data?.pages[0]?.count ?? gym.count;
  const unnamed = checkIn ? 0 : count - named.length;

  useRefetchOnReturn(roster);

  const stats = [
    { label: t('gyms.stats.here'), value: formatNumber(count) },
    { label: t('gyms.stats.pack'), value: formatNumber(named.filter(isPackmate).length) },
    ...(checkIn
      ? [{ label: t('gyms.stats.left'), value: <TimeLeft deadline={checkIn.deadline} /> }]
      : []),
  ];
  const locked = {
    icon: LockKeyhole,
    title: t('gyms.roster.locked.title'),
    body: t('gyms.roster.locked.body'),
  };

  return (
    <PagedList
      grouped
      query={roster}
      skeleton={<RowsSkeleton count={3} />}
      header={
        <>
          <Heading eyebrow={howFar(gym)} title={gym.name} subtitle={gym.addressText} />
          <StatStrip stats={stats} />
          {checkIn && <MyPresence checkIn={checkIn} />}
        </>
      }
      headingOf={member => t(isPackmate(member) ? 'gyms.roster.pack' : 'gyms.roster.others')}
      empty={
        unnamed > 0 ? (
          <EmptyState {...locked} />
        ) : (
          <EmptyState
            icon={Users}
            title={t('gyms.roster.nobody.title')}
            body={t('gyms.roster.nobody.body')}
          />
        )
      }
      footer={unnamed > 0 ? <Callout {...locked} /> : <GuideTip page="etiquette" />}
      renderItem={member => <GymMemberRow member={member} />}
    />
  );
}
