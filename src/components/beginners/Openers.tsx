import type { MemberProfile } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../context';
import { spacing } from '../../theme';
import { Card, Note, Section, Text } from '../ui';
import { openersFor } from './wording';

interface Props {
  member: MemberProfile;
  draft: string;
  onChange: (draft: string) => void;
}

export function Openers({ member, draft, onChange }: Props) {
  const { t } = useTranslation();
  const openers = openersFor(useMember(), member);

  // One opener replaces another, but never the member's own words.
  const kept = openers.includes(draft) ? '' : draft.trim();

  return (
    <Section title={t('beginners.openers.title')}>
      {openers.map(opener => (
        <Card
          key={opener}
          style={styles.opener}
          onPress={() => onChange(`${kept} ${opener}`.trim())}
        >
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
