import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const { t } = useTranslation();

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        input.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            variant="quiet"
            tone="muted"
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
