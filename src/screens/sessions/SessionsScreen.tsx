import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PastList } from '../../components/sessions/PastList';
import { UpcomingList } from '../../components/sessions/UpcomingList';
import { IconButton, OfflineBanner, Screen, SegmentedTabs } from '../../components/ui';
import { useOnline } from '../../context';
import type { TabProps } from '../../navigation/types';
import { usePlans, useUpcomingSessions } from '../../queries/sessions';

const TABS = ['upcoming', 'past'] as const;

export function SessionsScreen({ navigation }: TabProps<'Sessions'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const plans = usePlans();
  const hasLoaded = useUpcomingSessions().data !== undefined;
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');

  return (
    <Screen
      scroll={false}
      eyebrow={hasLoaded ? t('sessions.ahead', { count: plans.length }) : t('common.appName')}
      title={t('sessions.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('sessions.plan.title')}
          variant="primary"
          disabled={!online}
          onPress={() => navigation.navigate('PlanSession')}
        />
      }
      banner={<OfflineBanner detail={t('sessions.offline')} />}
      toolbar={
        <SegmentedTabs
          tabs={TABS.map(value => ({ value, label: t(`sessions.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'upcoming' ? <UpcomingList /> : <PastList />}
    </Screen>
  );
}
