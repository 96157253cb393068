import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { fieldError, type Form } from '../../utils';
import { ErrorText, Icon, Text, Touchable } from '../ui';

interface Props {
  form: Form<{ accepted: boolean }>;
}

export function Agreement({ form }: Props) {
  const { t } = useTranslation();
  const { accepted } = form.values;

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={accepted}
        style={styles.row}
        onPress={() => form.setFieldValue('accepted', !accepted)}
      >
        <Icon
          icon={accepted ? SquareCheck : Square}
          tone={accepted ? 'accent' : 'soft'}
          size={26}
        />
        <Text flex>{t('onboarding.privacy.accept')}</Text>
      </Touchable>
      <ErrorText message={fieldError(form, 'accepted')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
});
