import type { MemberProfile } from '@liftkin/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { firstName } from '../../utils';
import { Callout } from '../ui';
import { trainTogetherAdvice } from './wording';

interface Props {
  member: MemberProfile;
}

/** Says how a pair at different levels can train together. Equals need no telling. */
export function TrainTogether({ member }: Props) {
  const { t } = useTranslation();
  const { level } = useMember();
  const advice = trainTogetherAdvice(level, member);
  if (!advice) return null;

  if (level !== 'beginner') {
    return <Callout icon={Handshake} title={t('beginners.together.title')} body={advice} />;
  }

  return member.helpsBeginners ? (
    <Callout
      tone="amber"
      icon={Sprout}
      title={t('training.helpsBeginners')}
      body={t('beginners.helper', { name: firstName(member.displayName), advice })}
    />
  ) : (
    <Callout tone="amber" icon={Handshake} title={t('beginners.together.title')} body={advice} />
  );
}
