import { characterCount } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils';
import { Text } from './Text';

interface Props {
  text: string;
  limit: number;
}

export function Counter({ text, limit }: Props) {
  const { t } = useTranslation();
  const used = characterCount(text);

  return (
    <Text variant="micro" tone={used > limit ? 'danger' : 'muted'} tabular>
      {t('common.counter', { used: formatNumber(used), limit: formatNumber(limit) })}
    </Text>
  );
}
