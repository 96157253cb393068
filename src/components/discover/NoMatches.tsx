import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useFilterInTheWay } from '../../queries/matching';
import { CardsSkeleton, EmptyState, ListCard, ListRow, QueryView } from '../ui';
import { useFilters } from './useFilters';

function WaysToMeetPeople() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const ways = [
    { name: 'checkIn', icon: MapPin, screen: 'GymSearch' },
    { name: 'saveGym', icon: Star, screen: 'GymSearch' },
    { name: 'invite', icon: Ticket, screen: 'PackCode' },
  ] as const;

  return (
    <EmptyState icon={Compass} title={t('discover.empty.title')} body={t('discover.empty.body')}>
      <ListCard>
        {ways.map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`discover.empty.${name}.title`)}
            subtitle={t(`discover.empty.${name}.body`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListCard>
    </EmptyState>
  );
}

export function NoMatches() {
  const { t } = useTranslation();
  const { chosen, change, clear } = useFilters();
  const inTheWay = useFilterInTheWay(chosen);

  return (
    <QueryView query={inTheWay} skeleton={<CardsSkeleton />}>
      {filter =>
        filter === 'none' ? (
          <WaysToMeetPeople />
        ) : (
          <EmptyState
            icon={SlidersHorizontal}
            title={t('discover.inTheWay.title')}
            body={t(`discover.inTheWay.${filter}.body`)}
            action={{
              label: t(`discover.inTheWay.${filter}.fix`),
              onPress: filter === 'all' ? clear : () => change({ [filter]: undefined }),
            }}
          />
        )
      }
    </QueryView>
  );
}
