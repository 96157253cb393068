import type { Person } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useUnblock } from '../../queries/safety';
import { firstName } from '../../utils';
import { MemberRow } from '../member';
import { ConfirmSheet, MoreMenu, useSheet } from '../ui';

interface Props {
  person: Person;
}

export function BlockedRow({ person }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unblock = useUnblock();
  const [sheet, ask] = useSheet();
  const { id: memberId, displayName: name } = person;

  const actions = [
    { label: t('safety.unblock.action'), icon: Undo2, onPress: ask },
    {
      label: t('safety.report.title'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { kind: 'member', memberId, name }),
    },
  ];

  return (
    <>
      <MemberRow
        member={person}
        actions={
          <MoreMenu title={name} label={t('safety.blocked.options', { name })} actions={actions} />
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
