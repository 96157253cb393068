import { LIMITS } from '@liftkin/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RequestsLeft, SeatsLeft } from '../../components/packs/PackLimits';
import { PackmateList } from '../../components/packs/PackmateList';
import { RequestList } from '../../components/packs/RequestList';
import { IconButton, OfflineBanner, Screen, SegmentedTabs } from '../../components/ui';
import type { TabProps } from '../../navigation/types';
import { usePackSummary } from '../../queries/packs';

export function PackScreen({ navigation, route }: TabProps<'Pack'>) {
  const { t } = useTranslation();
  const summary = usePackSummary();
  const tab = route.params?.tab ?? 'members';

  const tabs = [
    { value: 'members', label: t('packs.tabs.members'), count: summary?.size },
    { value: 'incoming', label: t('packs.tabs.incoming'), count: summary?.incoming },
    { value: 'outgoing', label: t('packs.tabs.outgoing'), count: summary?.outgoing },
  ] as const;

  return (
    <Screen
      scroll={false}
      eyebrow={
        summary
          ? t('packs.size', { size: summary.size, most: LIMITS.pack.size })
          : t('common.appName')
      }
      title={t('packs.title')}
      actions={
        <IconButton
          icon={UserPlus}
          label={t('packs.code.title')}
          onPress={() => navigation.navigate('PackCode')}
        />
      }
      banner={<OfflineBanner detail={t('packs.offline')} />}
      toolbar={
        <>
          <SegmentedTabs
            tabs={tabs}
            value={tab}
            onChange={next => navigation.setParams({ tab: next })}
          />
          {tab === 'outgoing' ? (
            <RequestsLeft summary={summary} />
          ) : (
            <SeatsLeft summary={summary} />
          )}
        </>
      }
    >
      {tab === 'members' ? <PackmateList /> : <RequestList key={tab} box={tab} />}
    </Screen>
  );
}
