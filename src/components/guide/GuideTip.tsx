import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { Callout } from '../ui';
import { guideIcons, type GuidePage } from './pages';

interface Props {
  page: GuidePage;
}

/** Offers a beginner a page of the guide at the moment it helps. Everyone else is spared. */
export function GuideTip({ page }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMember().level !== 'beginner') return null;

  return (
    <Callout
      tone="amber"
      icon={guideIcons[page]}
      title={t(`guide.pages.${page}.title`)}
      body={t(`guide.pages.${page}.summary`)}
      onPress={() => navigation.navigate('GuidePage', { page })}
    />
  );
}
