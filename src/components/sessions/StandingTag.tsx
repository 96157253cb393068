import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

const LOOKS = {
  going: { tone: 'accent', icon: Check },
  declined: { tone: 'danger' },
  pending: { tone: 'soft' },
  invited: { tone: 'default' },
  unanswered: { tone: 'soft' },
  underWay: { tone: 'accent' },
  cancelled: { tone: 'danger' },
  done: { tone: 'soft', icon: Check },
} as const;

export type Standing = keyof typeof LOOKS;

interface Props {
  standing: Standing;
}

/** Someone's reply, or what became of the session. */
export function StandingTag({ standing }: Props) {
  const { t } = useTranslation();

  return <Tag label={t(`sessions.standing.${standing}`)} {...LOOKS[standing]} />;
}
