import { LIMITS, type Candidate } from '@liftkin/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context';
import { useOpenProfile } from '../../navigation/hooks';
import { useSkip, useUnskip } from '../../queries/matching';
import { dotted, firstName } from '../../utils';
import { MemberCard } from '../member';
import { RelationActions } from '../packs/RelationActions';
import { Button, useToast } from '../ui';
import { bandLabel } from './wording';

interface Props {
  candidate: Candidate;
  best: boolean;
}

export const CandidateCard = memo(({ candidate, best }: Props) => {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const online = useOnline();
  const toast = useToast();
  const target = { memberId: candidate.id };

  const unskip = useUnskip();
  const skip = useSkip(() =>
    toast.show(
      t('discover.skipped', {
        name: firstName(candidate.displayName),
        days: LIMITS.discover.skipDays,
      }),
      {
        label: t('common.undo'),
        onPress: () => unskip.mutate(target),
      },
    ),
  );

  return (
    <MemberCard
      member={candidate}
      hero={best}
      subtitle={dotted(
        bandLabel(candidate.distanceBand),
        candidate.sharesGym && t('discover.sharesGym'),
      )}
      onPress={() => openProfile(candidate)}
    >
      <RelationActions member={candidate}>
        <Button
          label={t('discover.skip')}
          variant="secondary"
          grow={2}
          disabled={!online}
          onPress={() => skip.mutate(target)}
        />
      </RelationActions>
    </MemberCard>
  );
});
