import type { Card as Member } from '@liftkin/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText, useRoomy } from '../../utils';
import { Avatar, Card, Row, ScoreRing, Stack, Text, Touchable } from '../ui';
import { MemberTags } from './MemberTags';
import { SlotStrip } from './SlotStrip';

interface Props {
  member: Member;
  subtitle?: string;
  hero?: boolean;
  /** A smaller head and no bio. */
  compact?: boolean;
  /** Makes the head a button. */
  onPress?: () => void;
  /** The card's actions. */
  children?: ReactNode;
}

export function MemberCard({ member, subtitle, hero, compact, onPress, children }: Props) {
  const largeText = useLargeText();
  const roomy = useRoomy() && !compact;
  const size = roomy ? 60 : 48;

  const head = (
    <Row>
      <Avatar person={member} size={size} />
      <Stack gap="xxs" flex>
        <Text variant="name" numberOfLines={largeText ? 2 : 1} style={roomy && styles.largeName}>
          {member.displayName}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone={hero ? 'soft' : 'muted'}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <ScoreRing score={member.match.score} size={size} />
    </Row>
  );

  return (
    <Card variant={hero ? 'hero' : 'plain'} aria-label={member.displayName}>
      {onPress ? <Touchable onPress={onPress}>{head}</Touchable> : head}
      <MemberTags member={member} />
      {Boolean(member.bio) && !compact && <Text tone="soft">{member.bio}</Text>}
      <SlotStrip member={member} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  largeName: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.4 },
});
