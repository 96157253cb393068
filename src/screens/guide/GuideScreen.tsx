import { useTranslation } from 'react-i18next';
import { GUIDE_PAGES, guideIcons } from '../../components/guide/pages';
import { ListCard, ListRow, Note, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  const { t } = useTranslation();

  return (
    <Screen back title={t('guide.title')} subtitle={t('guide.body')}>
      <ListCard>
        {GUIDE_PAGES.map(page => (
          <ListRow
            key={page}
            icon={guideIcons[page]}
            tone="amber"
            title={t(`guide.pages.${page}.title`)}
            subtitle={t(`guide.pages.${page}.summary`)}
            onPress={() => navigation.navigate('GuidePage', { page })}
          />
        ))}
      </ListCard>
      <Note>{t('guide.notMedical')}</Note>
    </Screen>
  );
}
