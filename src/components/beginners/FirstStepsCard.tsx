import type { FirstSteps } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenTab } from '../../navigation/hooks';
import { useChangeSettings } from '../../queries/me';
import { sizes, spacing } from '../../theme';
import { Card, Icon, IconButton, ProgressBar, Row, Stack, Text, Touchable, useToast } from '../ui';

interface Props {
  done: FirstSteps;
}

export function FirstStepsCard({ done }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const toast = useToast();
  const settings = useChangeSettings();

  const steps = [
    { name: 'savedGym', go: () => navigation.navigate('GymSearch') },
    { name: 'sentRequest', go: () => openTab({ screen: 'Discover' }) },
    { name: 'saidHello', go: () => openTab({ screen: 'Chats' }) },
    { name: 'checkedIn', go: () => navigation.navigate('GymSearch') },
    { name: 'plannedSession', go: () => navigation.navigate('PlanSession') },
  ] as const;
  const count = steps.filter(({ name }) => done[name]).length;
  const progress = t('beginners.steps.progress', { done: count, total: steps.length });

  function dismiss() {
    settings.mutate({ firstStepsDismissed: true });
    toast.show(t('beginners.steps.dismissed'), {
      label: t('common.undo'),
      onPress: () => settings.mutate({ firstStepsDismissed: false }),
    });
  }

  return (
    <Card variant="amber" gap="sm" aria-label={t('beginners.steps.title')}>
      <Row>
        <Stack gap="xxs" flex>
          <Text variant="caps" tone="amber">
            {progress}
          </Text>
          <Text variant="name">
            {t(count === steps.length ? 'beginners.steps.allDone' : 'beginners.steps.title')}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          label={t('beginners.steps.dismiss')}
          variant="quiet"
          tone="muted"
          onPress={dismiss}
        />
      </Row>
      <ProgressBar value={count} max={steps.length} label={progress} tone="amber" />

      <View>
        {steps.map(({ name, go }) => {
          const step = t(`beginners.steps.${name}`);

          return (
            <Touchable
              key={name}
              aria-label={done[name] ? t('beginners.steps.done', { step }) : step}
              style={styles.step}
              onPress={go}
            >
              <Icon
                icon={done[name] ? CircleCheck : CircleDashed}
                tone={done[name] ? 'amber' : 'muted'}
              />
              <Text
                flex
                variant={done[name] ? 'body' : 'strong'}
                tone={done[name] ? 'muted' : 'default'}
              >
                {step}
              </Text>
              {!done[name] && <Icon icon={ChevronRight} tone="muted" />}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
});
