import type { TrainingStyle } from '@liftkin/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../ui';
import { styleIcons } from './icons';

interface Props {
  trainingStyle: TrainingStyle;
  shared?: boolean;
}

export function StyleTag({ trainingStyle, shared }: Props) {
  const { t } = useTranslation();
  const label = t(`training.styles.${trainingStyle}.label`);

  if (!shared) return <Tag label={label} icon={styleIcons[trainingStyle]} tone="soft" />;

  return (
    <View accessible role="img" aria-label={t('training.sharedStyle', { style: label })}>
      <Tag label={label} icon={Check} tone="accent" />
    </View>
  );
}
