import { useTranslation } from 'react-i18next';
import { OwnPackCode } from '../../components/packs/OwnPackCode';
import { PackCodeLookup } from '../../components/packs/PackCodeLookup';
import { OfflineBanner, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function PackCodeScreen({ route }: ScreenProps<'PackCode'>) {
  const { t } = useTranslation();
  const code = route.params?.code;

  return (
    <Screen
      back
      gap="xxl"
      title={t('packs.code.title')}
      subtitle={t('packs.code.body')}
      banner={<OfflineBanner detail={t('packs.offline')} />}
    >
      <OwnPackCode />
      <PackCodeLookup key={code} initialCode={code} />
    </Screen>
  );
}
