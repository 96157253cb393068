import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { BlockedRow } from '../../components/safety/BlockedRow';
import { EmptyState, OfflineBanner, PagedList, Screen } from '../../components/ui';
import { useBlocked } from '../../queries/safety';

export function BlockedScreen() {
  const { t } = useTranslation();
  const blocked = useBlocked();

  return (
    <Screen
      back
      scroll={false}
      title={t('safety.blocked.title')}
      subtitle={t('safety.blocked.body')}
      banner={<OfflineBanner />}
    >
      <PagedList
        grouped
        query={blocked}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.blocked.empty.title')}
            body={t('safety.blocked.empty.body')}
          />
        }
        renderItem={person => <BlockedRow person={person} />}
      />
    </Screen>
  );
}
