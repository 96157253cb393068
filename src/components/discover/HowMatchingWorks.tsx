import { FULL_POINTS, LIMITS } from '@liftkin/domain';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Note, Sheet, type SheetControl } from '../ui';
import { SCORE_PARTS } from './wording';

const ICONS = { goal: Target, level: ChartNoAxesColumnIncreasing, time: Clock };

export function HowMatchingWorks(sheet: SheetControl) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheet} title={t('match.how.title')} subtitle={t('match.how.body')}>
      <ListCard>
        {SCORE_PARTS.map(part => (
          <ListRow
            key={part}
            icon={ICONS[part]}
            title={t('match.how.points', {
              part: t(`match.parts.${part}`),
              points: FULL_POINTS[part],
            })}
            subtitle={t(`match.how.${part}`)}
          />
        ))}
      </ListCard>
      <Note>{t('match.how.order', { least: LIMITS.discover.minScore })}</Note>
    </Sheet>
  );
}
