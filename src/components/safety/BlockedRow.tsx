import type { Person } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useUnblock } from '../../queries/safety';
import { firstName } from '../../utils';
import { MemberRow } from '../member';
import { Button, ConfirmSheet, IconButton, useSheet } from '../ui';

interface Props {
  person: Person;
}

export function BlockedRow({ person }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unblock = useUnblock();
  const [sheet, ask] = useSheet();
  const { id: memberId, displayName: name } = person;

  return (
    <>
      <MemberRow
        member={person}
        actions={
          <>
            <Button small label={t('safety.unblock.action')} variant="secondary" onPress={ask} />
            <IconButton
              icon={Flag}
              label={t('safety.report.action', { name })}
              tone="soft"
              onPress={() => navigation.navigate('Report', { kind: 'member', memberId, name })}
            />
          </>
        }
      />
      <ConfirmSheet
        {...sheet}
        title={t('safety.unblock.title', { name: firstName(name) })}
        body={t('safety.unblock.body')}
        confirmLabel={t('safety.unblock.action')}
        busy={unblock.isPending}
        error={unblock.error}
        onConfirm={() => unblock.mutate({ memberId }, { onSuccess: sheet.onClose })}
      />
    </>
  );
}
