import { LIMITS } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { CandidateCard } from '../../components/discover/CandidateCard';
import { DiscoverTools } from '../../components/discover/DiscoverTools';
import { NoMatches } from '../../components/discover/NoMatches';
import { QuickFilters } from '../../components/discover/QuickFilters';
import { useFilters } from '../../components/discover/useFilters';
import { LocationNotice } from '../../components/location/LocationNotice';
import { RequestsLeft } from '../../components/packs/PackLimits';
import { CardsSkeleton, Note, OfflineBanner, PagedList, Screen } from '../../components/ui';
import { useMember } from '../../context';
import { itemsOf, useWatch } from '../../queries/core';
import { useWhereabouts } from '../../queries/device';
import { useDiscover, useSearchArea } from '../../queries/matching';
import { usePackSummary } from '../../queries/packs';
import { formatDistance } from '../../utils';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const { hasArea } = useMember();
  const { chosen } = useFilters();
  const summary = usePackSummary();
  const whereabouts = useWhereabouts('precise');
  const area = useSearchArea(whereabouts);
  const matches = useDiscover(chosen);
  const shownIds = itemsOf(matches.data).map(({ id }) => id);

  useWatch(shownIds);

  const hasLocation = whereabouts.status === 'locating' || whereabouts.status === 'found';
  const isFirstVisit = whereabouts.status === 'unasked' && !hasArea && shownIds.length === 0;

  function emptyFace() {
    if (isFirstVisit) return <LocationNotice large whereabouts={whereabouts} purpose="discover" />;

    return hasLocation && !hasArea && !area.isError ? <CardsSkeleton /> : <NoMatches />;
  }

  return (
    <Screen
      scroll={false}
      eyebrow={
        hasArea || whereabouts.status !== 'denied'
          ? t('discover.within', { distance: formatDistance(LIMITS.discover.radiusM) })
          : t('discover.atYourGyms')
      }
      title={t('discover.title')}
      actions={<DiscoverTools />}
      banner={<OfflineBanner detail={t('packs.offline')} />}
      toolbar={
        <>
          <QuickFilters />
          <RequestsLeft summary={summary} />
        </>
      }
    >
      <PagedList
        animated
        query={matches}
        skeleton={<CardsSkeleton />}
        header={
          !hasLocation &&
          !isFirstVisit && <LocationNotice whereabouts={whereabouts} purpose="discover" />
        }
        empty={emptyFace()}
        footer={<Note center>{t('discover.end')}</Note>}
        renderItem={(candidate, index) => (
          <CandidateCard candidate={candidate} best={index === 0} />
        )}
      />
    </Screen>
  );
}
