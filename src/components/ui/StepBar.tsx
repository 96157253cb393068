import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface Props {
  /** Counted from 1. */
  step: number;
  total: number;
}

export function StepBar({ step, total }: Props) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.step', { step, total })} style={styles.bar}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.step, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
});
