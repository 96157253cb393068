import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../utils';
import type { MenuAction } from '../ui';
import { BlockSheet, type Named } from './BlockSheet';

/** Report and Block for any menu, and the sheet that has to be drawn beside it. */
export function useSafetyActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blocking, setBlocking] = useState<Named | null>(null);

  function actionsFor(person: Named, message?: { messageId: string; body: string }): MenuAction[] {
    const name = firstName(person.displayName);

    return [
      {
        label: message ? t('safety.report.message') : t('safety.report.action', { name }),
        icon: Flag,
        onPress: () =>
          navigation.navigate('Report', {
            kind: 'member',
            memberId: person.id,
            name: person.displayName,
            ...message,
          }),
      },
      {
        label: t('safety.block.action', { name }),
        icon: Ban,
        danger: true,
        onPress: () => setBlocking(person),
      },
    ];
  }

  return { actionsFor, sheet: <BlockSheet person={blocking} onClose={() => setBlocking(null)} /> };
}
