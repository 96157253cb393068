import type { MemberProfile } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../context';
import { spacing } from '../../theme';
import { Card, Note, Section, Text } from '../ui';
import { openersFor } from './wording';

interface Props {
  member: MemberProfile;
  onChoose: (opener: string) => void;
}

export function Openers({ member, onChoose }: Props) {
  const { t } = useTranslation();
  const me = useMember();

  return (
    <Section title={t('beginners.openers.title')}>
      {openersFor(me, member).map(opener => (
        <Card key={opener} style={styles.opener} onPress={() => onChoose(opener)}>
          <Text>{opener}</Text>
        </Card>
      ))}
      <Note>{t('beginners.openers.hint')}</Note>
    </Section>
  );
}

const styles = StyleSheet.create({
  opener: { paddingVertical: spacing.md },
});
