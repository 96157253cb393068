import { useTranslation } from 'react-i18next';
import { FirstStepsCard } from '../../components/beginners/FirstStepsCard';
import { GuideTip } from '../../components/guide/GuideTip';
import { CheckInCard } from '../../components/home/CheckInCard';
import { CheckInInvitation } from '../../components/home/CheckInInvitation';
import { FavoriteChips } from '../../components/home/FavoriteChips';
import { HomeButtons } from '../../components/home/HomeButtons';
import { HomeMatches } from '../../components/home/HomeMatches';
import { PendingRequests } from '../../components/home/PendingRequests';
import { UpNext } from '../../components/home/UpNext';
import { CardsSkeleton, OfflineBanner, QueryView, Screen } from '../../components/ui';
import { useMember } from '../../context';
import { useTimedCheckIn } from '../../queries/checkIns';
import { useRefetchOnReturn, useWatch } from '../../queries/core';
import { useHome } from '../../queries/home';
import { firstName, formatLongDate } from '../../utils';

export function HomeScreen() {
  const { t } = useTranslation();
  const me = useMember();
  const query = useHome();
  const checkIn = useTimedCheckIn(query.data?.checkIn, query.dataUpdatedAt);
  const isBeginner = me.level === 'beginner';
  const leadsWithMatches = !isBeginner && !checkIn;

  useWatch(checkIn ? [checkIn.gymId] : []);
  useRefetchOnReturn(query);

  return (
    <Screen
      eyebrow={formatLongDate(Date.now())}
      title={t('home.greeting', { name: firstName(me.displayName) })}
      actions={<HomeButtons />}
      banner={<OfflineBanner detail={t('home.offline')} />}
      refresh={[query]}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {home => (
          <>
            {leadsWithMatches && <HomeMatches />}
            {checkIn ? <CheckInCard checkIn={checkIn} /> : <CheckInInvitation />}
            <FavoriteChips gyms={home.favorites} currentGymId={checkIn?.gymId} />
            {isBeginner && !me.firstStepsDismissed && <FirstStepsCard done={home.firstSteps} />}
            <PendingRequests requests={home.requests} count={home.requestCount} />
            <UpNext sessions={home.sessions} />
            {!leadsWithMatches && <HomeMatches />}
            {!home.firstSteps.checkedIn && <GuideTip page="firstVisit" />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
