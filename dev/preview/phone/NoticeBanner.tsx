import { SECOND } from '@liftkin/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../src/components/ui';
import type { Notice } from '../../../src/services/device';
import { colors, radii, spacing } from '../../../src/theme';
import type { Phone } from './phones';
import { tapOn } from './state';

const SHOWN_FOR = 5 * SECOND;

interface Props {
  phone: Phone;
}

/** Shows a notice over the app for a moment as it reaches the tray. */
export function NoticeBanner({ phone }: Props) {
  const [notice, setNotice] = useState<Notice>();

  useEffect(() => {
    let known = phone.read().notices;

    return phone.subscribe(() => {
      const { notices, showsBanners } = phone.read();
      const arrival = notices.find(
        ({ id, body }) => !known.some(old => old.id === id && old.body === body),
      );

      known = notices;
      if (arrival && showsBanners) setNotice(arrival);
    });
  }, [phone]);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;

  const open = () => {
    phone.update(tapOn(notice, phone.read()));
    setNotice(undefined);
  };

  return (
    <View role="status" style={styles.banner}>
      <ListRow
        icon={Bell}
        tone="accent"
        title={notice.title}
        subtitle={notice.body}
        onPress={open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.huge,
    left: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.floating,
    boxShadow: `0 12px 32px ${colors.scrim}`,
  },
});
