import { DISTANCE_BANDS, GOALS, LEVELS } from '@liftkin/domain';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils';
import { GoalChip } from '../member';
import {
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  ListCard,
  Section,
  Sheet,
  SwitchRow,
  type SheetControl,
} from '../ui';
import { useFilters } from './useFilters';

export function FilterSheet(sheet: SheetControl) {
  const { t } = useTranslation();
  const { chosen, active, change, clear } = useFilters();
  const { goal = [], level = [], band = [], sharedTimes = false, helpsBeginners = false } = chosen;

  return (
    <Sheet
      {...sheet}
      title={t('discover.filters.title')}
      footer={
        <ButtonRow>
          <Button
            label={t('discover.filters.clear')}
            variant="secondary"
            grow={1}
            disabled={active.length === 0}
            onPress={clear}
          />
          <Button label={t('discover.filters.apply')} grow={2} onPress={sheet.onClose} />
        </ButtonRow>
      }
    >
      <Section title={t('discover.filters.goals')}>
        <ChipRow>
          {GOALS.map(each => (
            <GoalChip
              key={each}
              goal={each}
              selected={goal.includes(each)}
              onPress={() => change({ goal: toggled(goal, each) })}
            />
          ))}
        </ChipRow>
      </Section>

      <Section title={t('discover.filters.levels')}>
        <ChipRow>
          {LEVELS.map(each => (
            <Chip
              key={each}
              label={t(`training.levels.${each}.label`)}
              selected={level.includes(each)}
              onPress={() => change({ level: toggled(level, each) })}
            />
          ))}
        </ChipRow>
      </Section>

      <Section title={t('discover.filters.distance')}>
        <ChipRow>
          {DISTANCE_BANDS.map(each => (
            <Chip
              key={each}
              label={t(`training.bands.${each}.label`)}
              selected={band.includes(each)}
              onPress={() => change({ band: toggled(band, each) })}
            />
          ))}
        </ChipRow>
      </Section>

      <ListCard>
        <SwitchRow
          icon={Clock}
          title={t('discover.filters.sharedTimes')}
          value={sharedTimes}
          onChange={on => change({ sharedTimes: on })}
        />
        <SwitchRow
          icon={Sprout}
          title={t('training.helpsBeginners')}
          value={helpsBeginners}
          onChange={on => change({ helpsBeginners: on })}
        />
      </ListCard>
    </Sheet>
  );
}
