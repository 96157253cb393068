import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../queries/core';
import { useBlocked, type ReportSubject } from '../../queries/safety';
import { firstName } from '../../utils';
import { EmptyState, Screen } from '../ui';
import { BlockSheet, type Named } from './BlockSheet';

interface Props {
  subject: ReportSubject;
}

/** Says what happens next, and offers to block as well. */
export function ReportSent({ subject }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocked = itemsOf(useBlocked().data);
  const [blocking, setBlocking] = useState<Named | null>(null);

  const person =
    subject.kind === 'member' ? { id: subject.memberId, displayName: subject.name } : undefined;
  const mayBlock = person && !blocked.some(({ id }) => id === person.id);

  return (
    <Screen>
      <EmptyState
        icon={ShieldCheck}
        title={t('safety.report.sent.title')}
        body={t(`safety.report.sent.${subject.kind}`)}
        action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        secondaryAction={
          mayBlock
            ? {
                label: t('safety.block.action', { name: firstName(subject.name) }),
                icon: Ban,
                onPress: () => setBlocking(person),
              }
            : undefined
        }
      />
      <BlockSheet person={blocking} onClose={() => setBlocking(null)} />
    </Screen>
  );
}
