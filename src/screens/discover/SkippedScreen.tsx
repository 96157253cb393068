import { LIMITS } from '@liftkin/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../components/member';
import { Button, EmptyState, OfflineBanner, PagedList, Screen } from '../../components/ui';
import { useOpenProfile } from '../../navigation/hooks';
import { useSkipped, useUnskip } from '../../queries/matching';
import { dotted, formatShortDate } from '../../utils';

export function SkippedScreen() {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const skipped = useSkipped();
  const unskip = useUnskip();

  return (
    <Screen
      back
      scroll={false}
      title={t('discover.skips.title')}
      subtitle={t('discover.skips.body', { days: LIMITS.discover.skipDays })}
      banner={<OfflineBanner />}
    >
      <PagedList
        grouped
        query={skipped}
        empty={
          <EmptyState
            icon={Undo2}
            title={t('discover.skips.empty.title')}
            body={t('discover.skips.empty.body')}
          />
        }
        renderItem={member => (
          <MemberRow
            member={member}
            subtitle={dotted(
              t('match.short', { score: member.match.score }),
              t('discover.skips.until', { date: formatShortDate(member.skippedUntil) }),
            )}
            actions={
              <Button
                small
                variant="secondary"
                label={t('discover.skips.bringBack')}
                aria-label={t('discover.skips.bringBackName', { name: member.displayName })}
                onPress={() => unskip.mutate({ memberId: member.id })}
              />
            }
            onPress={() => openProfile(member)}
          />
        )}
      />
    </Screen>
  );
}
