import { LIMITS } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmailField } from '../../components/auth/EmailField';
import { FarewellNotice } from '../../components/auth/FarewellNotice';
import { useCodeRequestForm } from '../../components/auth/useCodeRequestForm';
import { WelcomeArt } from '../../components/auth/WelcomeArt';
import { Button, Screen, Stack, SubmitButton, Text, TextLink } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { spacing, typography } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const form = useCodeRequestForm('signIn');
  const { email } = form.values;

  return (
    <Screen>
      <FarewellNotice />
      <WelcomeArt />

      <Stack gap="sm" style={styles.pitch}>
        <Text variant="caps" tone="accent">
          {t('common.appName')}
        </Text>
        <Text role="heading" aria-level={1} variant="display">
          {t('auth.welcome.title')}
        </Text>
        <Text variant="name" tone="soft" style={styles.lead}>
          {t('auth.welcome.body')}
        </Text>
      </Stack>

      <EmailField form={form} hideLabel />
      <SubmitButton form={form} label={t('auth.sendCode')} />
      <Button
        label={t('auth.welcome.usePassword')}
        variant="secondary"
        onPress={() => navigation.navigate('PasswordSignIn', { email })}
      />

      <Stack gap="none">
        <TextLink
          label={t('auth.welcome.create')}
          onPress={() => navigation.navigate('RequestCode', { email, purpose: 'create' })}
        />
        <Text variant="small" tone="muted" center>
          {t('auth.welcome.ages', { age: LIMITS.age.minimum })}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { marginBottom: spacing.sm },
  lead: { fontWeight: typography.body.fontWeight },
});
