import { SLOTS, type Card, type Match, type Slot } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { firstName } from '../../utils';
import { Icon, Row, Stack, Text } from '../ui';
import { slotIcons } from './icons';
import { slotsPhrase } from './wording';

interface Props {
  /** A card, or one's own profile, which has no match. */
  member: Pick<Card, 'displayName' | 'preferredSlots'> & { match?: Match };
}

export function SlotStrip({ member: { displayName, preferredSlots, match } }: Props) {
  const { t } = useTranslation();
  const shared = match?.sharedSlots ?? [];
  const lit = match ? shared : preferredSlots;
  const slots = slotsPhrase(preferredSlots);
  const usual = t('training.usualSlots', { slots });

  function sentence() {
    if (shared.length > 0) return t('training.sharedSlots', { slots: slotsPhrase(shared) });

    return match ? t('training.noSharedSlots', { name: firstName(displayName), slots }) : usual;
  }

  function lookOf(slot: Slot) {
    if (lit.includes(slot)) return { ink: colors.onAccent, ground: styles.lit };
    if (preferredSlots.includes(slot)) return { ink: colors.text, ground: styles.raised };

    return { ink: colors.faint };
  }

  return (
    <Stack gap="sm">
      <Row accessible role="img" aria-label={usual} gap="xs">
        {SLOTS.map(slot => {
          const { ink, ground } = lookOf(slot);

          return (
            <View key={slot} style={[styles.slot, ground]}>
              <Icon icon={slotIcons[slot]} color={ink} size={17} />
            </View>
          );
        })}
      </Row>
      <Text variant="label" tone={shared.length > 0 ? 'accent' : 'soft'}>
        {sentence()}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 30,
    borderRadius: radii.tag,
    backgroundColor: colors.wash,
  },
  raised: { backgroundColor: colors.outline },
  lit: { backgroundColor: colors.accent },
});
