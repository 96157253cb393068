import type { PackRequest } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useOpenProfile, useOpenTab } from '../../navigation/hooks';
import { dotted, formatNumber } from '../../utils';
import { MemberRow, slotsPhrase } from '../member';
import { RelationActions } from '../packs/RelationActions';
import { ListCard, Section } from '../ui';

interface Props {
  requests: PackRequest[];
  count: number;
}

export function PendingRequests({ requests, count }: Props) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const openTab = useOpenTab();
  if (requests.length === 0) return null;

  return (
    <Section
      title={dotted(t('home.requests'), formatNumber(count))}
      action={{
        label: t('common.seeAll'),
        onPress: () => openTab({ screen: 'Pack', params: { tab: 'incoming' } }),
      }}
    >
      <ListCard>
        {requests.map(({ id, member }) => (
          <MemberRow
            key={id}
            member={member}
            subtitle={dotted(
              t('match.short', { score: member.match.score }),
              slotsPhrase(member.match.sharedSlots.slice(0, 1)),
            )}
            actions={<RelationActions icons={2} answers member={member} />}
            onPress={() => openProfile(member)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
