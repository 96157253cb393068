import type { Person } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBlock } from '../../queries/safety';
import { firstName } from '../../utils';
import { ConfirmSheet, useToast } from '../ui';

export type Named = Pick<Person, 'id' | 'displayName'>;

interface Props {
  person: Named | null;
  onClose: () => void;
}

export function BlockSheet({ person, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const name = firstName(person?.displayName ?? '');

  // Whatever screens are open may be about this person, who is now out of sight.
  const block = useBlock(() => {
    onClose();
    toast.show(t('safety.block.done', { name }));
    navigation.navigate('Tabs', undefined, { pop: true });
  });

  return (
    <ConfirmSheet
      danger
      open={person !== null}
      title={t('safety.block.title', { name })}
      body={t('safety.block.body', { name })}
      confirmLabel={t('safety.block.confirm')}
      busy={block.isPending}
      error={block.error}
      onConfirm={() => person && block.mutate({ memberId: person.id })}
      onClose={onClose}
    />
  );
}
