import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { Chip, ChipRow } from '../ui';
import { useFilters } from './useFilters';

const isOnly = <Value,>(list: Value[] | undefined, value: Value) =>
  list?.length === 1 && list[0] === value;

export function QuickFilters() {
  const { t } = useTranslation();
  const { goal, level } = useMember();
  const { chosen, active, change, clear } = useFilters();
  const myLevel = isOnly(chosen.level, level);
  const myGoal = isOnly(chosen.goal, goal);
  const { sharedTimes = false, helpsBeginners = false } = chosen;

  return (
    <ChipRow scroll>
      <Chip label={t('discover.quick.all')} selected={active.length === 0} onPress={clear} />
      <Chip
        label={t('discover.quick.myLevel')}
        selected={myLevel}
        onPress={() => change({ level: myLevel ? [] : [level] })}
      />
      <Chip
        label={t('discover.quick.sharedTimes')}
        selected={sharedTimes}
        onPress={() => change({ sharedTimes: !sharedTimes })}
      />
      {level === 'beginner' && (
        <Chip
          label={t('discover.quick.helpsBeginners')}
          selected={helpsBeginners}
          onPress={() => change({ helpsBeginners: !helpsBeginners })}
        />
      )}
      <Chip
        label={t('discover.quick.myGoal')}
        selected={myGoal}
        onPress={() => change({ goal: myGoal ? [] : [goal] })}
      />
    </ChipRow>
  );
}
