import type { Report } from '@liftkin/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { CaseCard } from '../../components/admin/CaseCard';
import { subjectId } from '../../components/admin/subjects';
import {
  CardsSkeleton,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useReports } from '../../queries/admin';
import { itemsOf } from '../../queries/core';

const firstOfEach = (reports: Report[]) =>
  reports.filter(
    (report, index) => reports.findIndex(other => subjectId(other) === subjectId(report)) === index,
  );

export function ReportsScreen({ navigation }: ScreenProps<'AdminReports'>) {
  const { t } = useTranslation();
  const queue = useReports();
  const reports = itemsOf(queue.data);

  return (
    <Screen
      back
      scroll={false}
      eyebrow={t('admin.open', { count: queue.data?.pages[0]?.count ?? 0 })}
      title={t('admin.title')}
      actions={
        <IconButton
          icon={ScrollText}
          label={t('admin.history.title')}
          onPress={() => navigation.navigate('AdminHistory')}
        />
      }
      banner={<OfflineBanner detail={t('admin.offline')} />}
    >
      <PagedList
        animated
        query={queue}
        arrange={firstOfEach}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('admin.empty.title')}
            body={t('admin.empty.body')}
          />
        }
        renderItem={first => (
          <CaseCard
            first={first}
            reports={reports.filter(report => subjectId(report) === subjectId(first))}
          />
        )}
      />
    </Screen>
  );
}
