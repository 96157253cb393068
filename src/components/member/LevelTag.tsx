import type { Level } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';
import { LevelBars } from './LevelBars';

interface Props {
  level: Level;
}

export function LevelTag({ level }: Props) {
  const { t } = useTranslation();

  return <Tag label={t(`training.levels.${level}.label`)} leading={<LevelBars level={level} />} />;
}
