import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../context';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  /** What being offline means on this screen. */
  detail?: string;
}

/** Draws nothing while online. */
export function OfflineBanner({ detail }: Props) {
  const { t } = useTranslation();
  if (useOnline()) return null;

  return (
    <Row accessible role="status" aria-live="polite" gap="sm" style={styles.banner}>
      <Icon icon={WifiOff} size={sizes.iconSmall} />
      <Row gap="none" wrap flex>
        <Text variant="label" style={styles.label}>
          {t('common.offline.label')}
        </Text>
        <Text variant="small" tone="soft">
          {detail ?? t('common.offline.banner')}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  label: { marginRight: spacing.sm },
});
