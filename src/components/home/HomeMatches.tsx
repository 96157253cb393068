import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useOpenProfile, useOpenTab } from '../../navigation/hooks';
import { itemsOf, useWatch } from '../../queries/core';
import { useDiscover } from '../../queries/matching';
import { dotted } from '../../utils';
import { useFilters } from '../discover/useFilters';
import { bandLabel } from '../discover/wording';
import { MemberRow } from '../member';
import { Callout, ListCard, RowsSkeleton, Section } from '../ui';

const SHOWN = 3;

/** The score ranks a helpful veteran low for a beginner, so Home brings those forward. */
export function HomeMatches() {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const openTab = useOpenTab();
  const { level } = useMember();
  const { change, clear } = useFilters();

  const wanted = level === 'beginner' ? { helpsBeginners: true } : { level: [level] };
  const query = useDiscover(wanted);
  const matches = itemsOf(query.data).slice(0, SHOWN);

  useWatch(matches.map(({ id }) => id));

  function seeAll() {
    clear();
    change(wanted);
    openTab({ screen: 'Discover' });
  }

  if (!query.isLoading && matches.length === 0) {
    return (
      <Callout
        icon={Compass}
        title={t('home.matches.none.title')}
        body={t('home.matches.none.body')}
        onPress={() => openTab({ screen: 'Discover' })}
      />
    );
  }

  return (
    <Section
      title={t(level === 'beginner' ? 'home.matches.helpers' : 'home.matches.peers')}
      action={{ label: t('home.matches.more'), onPress: seeAll }}
    >
      {query.isLoading ? (
        <RowsSkeleton count={SHOWN} />
      ) : (
        <ListCard>
          {matches.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              subtitle={dotted(
                t(`training.goals.${member.goal}.label`),
                bandLabel(member.distanceBand),
              )}
              onPress={() => openProfile(member)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
