import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { QueryView, Screen, Stack, TextLink } from '../../components/ui';
import { useSignOut } from '../../queries/auth';
import type { useMe } from '../../queries/me';
import { colors } from '../../theme';

interface Props {
  query: ReturnType<typeof useMe>;
}

/** Shown between signing in and knowing who has. */
export function LaunchScreen({ query }: Props) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const stuck = query.isError || query.isPaused;

  const spinner = (
    <Stack flex justify="center">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} size="large" />
    </Stack>
  );

  return (
    <Screen footer={stuck && <TextLink label={t('auth.signOut')} tone="soft" onPress={signOut} />}>
      <QueryView query={query} skeleton={spinner}>
        {() => spinner}
      </QueryView>
    </Screen>
  );
}
