import type { Decision } from '@liftkin/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from '../../components/admin/DecisionButton';
import { SubjectRow } from '../../components/admin/SubjectRow';
import { rulingLine, subjectName } from '../../components/admin/subjects';
import { Card, EmptyState, OfflineBanner, PagedList, Screen, Text } from '../../components/ui';
import { useDecisions } from '../../queries/admin';

/** The action that takes a decision back, while it is still in force. */
function reversalOf({ action, target, gym }: Decision) {
  if (action === 'suspend' && target?.status === 'suspended') return 'unsuspend';

  return action === 'hide_gym' && gym?.hidden ? 'unhide_gym' : undefined;
}

export function DecisionsScreen() {
  const { t } = useTranslation();
  const decisions = useDecisions();

  return (
    <Screen
      back
      scroll={false}
      title={t('admin.history.title')}
      banner={<OfflineBanner detail={t('admin.offline')} />}
    >
      <PagedList
        query={decisions}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('admin.history.empty.title')}
            body={t('admin.history.empty.body')}
          />
        }
        renderItem={decision => {
          const reversal = reversalOf(decision);

          return (
            <Card gap="sm" aria-label={subjectName(decision)}>
              <SubjectRow subject={decision} subtitle={rulingLine(decision)} />
              <Text tone="soft">{t('admin.quoted', { text: decision.reason })}</Text>
              {reversal && <DecisionButton action={reversal} on={{ ...decision, reportIds: [] }} />}
            </Card>
          );
        }}
      />
    </Screen>
  );
}
