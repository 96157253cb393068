import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUIDE_PAGES, guideIcons } from '../../components/guide/pages';
import {
  Callout,
  Card,
  Heading,
  Illustration,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function GuidePageScreen({ navigation, route }: ScreenProps<'GuidePage'>) {
  const { t } = useTranslation();
  const { page } = route.params;
  const points = t(`guide.pages.${page}.points`, { returnObjects: true });
  const next = GUIDE_PAGES[GUIDE_PAGES.indexOf(page) + 1];

  return (
    <Screen back gap="lg">
      <Illustration icon={guideIcons[page]} tone="amber" />
      <Heading
        center
        title={t(`guide.pages.${page}.title`)}
        subtitle={t(`guide.pages.${page}.lead`)}
      />

      <Card gap="xl">
        {points.map(([heading, text], index) => (
          <Row key={heading} align="flex-start">
            {page !== 'glossary' && (
              <Text variant="name" tone="amber" tabular style={styles.number}>
                {index + 1}
              </Text>
            )}
            <Stack gap="xs" flex>
              <Text role="heading" aria-level={2} variant="name">
                {heading}
              </Text>
              <Text tone="soft">{text}</Text>
            </Stack>
          </Row>
        ))}
      </Card>

      {next && (
        <Callout
          tone="amber"
          icon={guideIcons[next]}
          title={t('guide.next', { title: t(`guide.pages.${next}.title`) })}
          body={t(`guide.pages.${next}.summary`)}
          onPress={() => navigation.replace('GuidePage', { page: next })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 0 },
});
