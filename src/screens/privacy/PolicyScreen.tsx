import { POLICIES } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { Card, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useSupportEmail } from '../../queries/support';

export function PolicyScreen({ route }: ScreenProps<'Policy'>) {
  const { t } = useTranslation();
  const email = useSupportEmail();
  const { title, sections } = POLICIES[route.params.page];
  const contact = email
    ? [{ heading: t('privacy.contact.title'), paragraphs: [t('privacy.contact.body', { email })] }]
    : [];

  return (
    <Screen back title={title}>
      {[...sections, ...contact].map(({ heading, paragraphs }) => (
        <Card key={heading} gap="sm">
          <Text role="heading" aria-level={2} variant="name">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable tone="soft">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
