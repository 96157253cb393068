import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useOpenTab } from '../../navigation/hooks';
import { itemsOf, useRefetchOnReturn, useWatch } from '../../queries/core';
import { useDiscover } from '../../queries/matching';
import { dotted } from '../../utils';
import { useFilters } from '../discover/useFilters';
import { bandLabel } from '../discover/wording';
import { MatchRow } from '../packs/MatchRow';
import { ListCard, ListRow, RowsSkeleton, Section } from '../ui';

const SHOWN = 3;

/** The score ranks a helpful veteran low for a beginner, so Home brings those forward. */
export function HomeMatches() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { level } = useMember();
  const { change, clear } = useFilters();

  const wanted = level === 'beginner' ? { helpsBeginners: true } : { level: [level] };
  const query = useDiscover(wanted);
  const matches = itemsOf(query.data).slice(0, SHOWN);

  useWatch(matches.map(({ id }) => id));
  useRefetchOnReturn(query);

  const openDiscover = () => openTab({ screen: 'Discover' });

  function seeMore() {
    clear();
    change(wanted);
    openDiscover();
  }

  if (!query.isLoading && matches.length === 0) {
    return (
      <Section title={t('home.matches.title')}>
        <ListCard>
          <ListRow
            icon={Compass}
            title={t('home.matches.none.title')}
            subtitle={t('home.matches.none.body')}
            onPress={openDiscover}
          />
        </ListCard>
      </Section>
    );
  }

  return (
    <Section
      title={t(level === 'beginner' ? 'home.matches.helpers' : 'home.matches.peers')}
      action={{ label: t('home.matches.more'), onPress: seeMore }}
    >
      {query.isLoading ? (
        <RowsSkeleton count={SHOWN} />
      ) : (
        <ListCard>
          {matches.map(member => (
            <MatchRow
              key={member.id}
              member={member}
              subtitle={dotted(
                t(`training.goals.${member.goal}.label`),
                bandLabel(member.distanceBand),
              )}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
