import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface Props {
  /** In place of going back a screen. */
  onPress?: () => void;
}

export function BackButton({ onPress }: Props) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={onPress ?? (() => navigation?.goBack())}
    />
  );
}
