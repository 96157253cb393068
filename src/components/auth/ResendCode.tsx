import { SECOND } from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../queries/auth';
import { useAction } from '../../queries/core';
import { useNow } from '../../utils';
import { Stack, Text, TextLink, useToast } from '../ui';

const WAIT_SECONDS = 30;

interface Props {
  email: string;
}

export function ResendCode({ email }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestCode } = useSignIn();
  const [sentAt, setSentAt] = useState(Date.now);

  const waited = Math.max(useNow(SECOND) - sentAt, 0);
  const seconds = WAIT_SECONDS - Math.round(waited / SECOND);

  const resend = useAction(requestCode, {
    onSuccess() {
      setSentAt(Date.now());
      toast.show(t('auth.code.resent'));
    },
  });

  return (
    <Stack gap="xs" align="center">
      <Text variant="small" tone="muted" center>
        {t('auth.code.junk')}
      </Text>
      {seconds > 0 ? (
        <Text variant="label" tone="soft" tabular>
          {t('auth.code.resendIn', { seconds })}
        </Text>
      ) : (
        <TextLink
          label={t('auth.code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
      )}
    </Stack>
  );
}
