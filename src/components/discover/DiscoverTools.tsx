import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton, MoreMenu, useSheet } from '../ui';
import { FilterSheet } from './FilterSheet';
import { HowMatchingWorks } from './HowMatchingWorks';
import { MyTrainingSheet } from './MyTrainingSheet';
import { useFilters } from './useFilters';

/** Discover's header buttons, with their sheets. */
export function DiscoverTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { active } = useFilters();
  const [filterSheet, openFilters] = useSheet();
  const [trainingSheet, openTraining] = useSheet();
  const [explanation, explain] = useSheet();

  return (
    <>
      <IconButton icon={CalendarClock} label={t('discover.mine.open')} onPress={openTraining} />
      <IconButton
        icon={SlidersHorizontal}
        label={t('discover.filters.title')}
        badge={active.length}
        onPress={openFilters}
      />
      <MoreMenu
        title={t('discover.title')}
        actions={[
          { label: t('match.how.title'), icon: Info, onPress: explain },
          {
            label: t('discover.skips.open'),
            icon: Undo2,
            onPress: () => navigation.navigate('Skipped'),
          },
        ]}
      />

      <FilterSheet {...filterSheet} />
      <MyTrainingSheet {...trainingSheet} />
      <HowMatchingWorks {...explanation} />
    </>
  );
}
