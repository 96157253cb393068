import type { Person } from '@liftkin/domain';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, motion, radii } from '../../theme';
import { initials } from '../../utils';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

const TWO_LETTERS_FROM = 36;

interface Props {
  /** Null for a member who is gone. */
  person: Person | null;
  size?: number;
  /** A rim in the colour behind the avatar, for where it overlaps another. */
  rim?: string;
}

function gradientFor(id: string) {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  const [from, to] = avatarColors[sum % avatarColors.length] ?? avatarColors[0];

  return { from, to };
}

/** The initials stay beneath the photo, and show while it loads or if it fails. */
export function Avatar({ person, size = 44, rim }: Props) {
  const letters = person && initials(person.displayName, size < TWO_LETTERS_FROM ? 1 : 2);
  const letterSize = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  const rimStyle = rim && { backgroundColor: rim, padding: Math.ceil(size / 24) };

  return (
    <View aria-hidden style={[styles.round, rimStyle]}>
      <View style={[styles.round, styles.face, { width: size, height: size }]}>
        {letters ? (
          <>
            <Gradient {...gradientFor(person.id)} />
            <Text allowFontScaling={false} color={colors.page} style={[styles.letters, letterSize]}>
              {letters}
            </Text>
          </>
        ) : (
          <Icon icon={UserRound} tone="muted" size={size * 0.45} />
        )}
        {person?.photoUrl && (
          <Image
            accessibilityLabel=""
            source={{ uri: person.photoUrl }}
            recyclingKey={person.id}
            transition={motion.quick}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  face: { overflow: 'hidden', backgroundColor: colors.floating },
  letters: { fontWeight: '800' },
});
