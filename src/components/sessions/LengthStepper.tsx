import { LIMITS } from '@liftkin/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../utils';
import { IconButton, Row, Text } from '../ui';

const STEP = 15;

interface Props {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LengthStepper({ minutes, onChange }: Props) {
  const { t } = useTranslation();
  const { min, max } = LIMITS.sessionMinutes;

  return (
    <Row>
      <Text variant="caps" tone="muted" flex>
        {t('sessions.plan.length')}
      </Text>
      <IconButton
        icon={Minus}
        label={t('sessions.plan.shorter')}
        disabled={minutes <= min}
        onPress={() => onChange((Math.ceil(minutes / STEP) - 1) * STEP)}
      />
      <Text center tabular variant="name" aria-live="polite" style={styles.figure}>
        {formatDuration(minutes)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('sessions.plan.longer')}
        disabled={minutes >= max}
        onPress={() => onChange((Math.floor(minutes / STEP) + 1) * STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 92 },
});
