import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccount, useServices } from '../../context';
import { useSetPhoto } from '../../queries/me';
import { colors } from '../../theme';
import {
  ActionSheet,
  Avatar,
  ErrorText,
  Icon,
  ListCard,
  ListRow,
  Stack,
  TextLink,
  type MenuAction,
} from '../ui';

interface Props {
  /** The name as it is being typed, for the initials. */
  displayName: string;
}

/** The photo is saved as soon as it is chosen, apart from the form around it. */
export function PhotoField({ displayName }: Props) {
  const { t } = useTranslation();
  const { openSettings, photos } = useServices();
  const me = useAccount();
  const setPhoto = useSetPhoto();
  const [menuOpen, setMenuOpen] = useState(false);
  const [trouble, setTrouble] = useState<'denied' | 'failed' | null>(null);

  function openMenu() {
    setTrouble(null);
    setPhoto.reset();
    setMenuOpen(true);
  }

  async function pick(source: 'library' | 'camera') {
    const result = await photos.pick(source);

    if (result.status === 'picked') setPhoto.mutate(result.file);
    else if (result.status !== 'cancelled') setTrouble(result.status);
  }

  const sources: MenuAction[] = [
    { label: t('profile.photo.library'), icon: Images, onPress: () => pick('library') },
    { label: t('profile.photo.camera'), icon: Camera, onPress: () => pick('camera') },
  ];

  const removal: MenuAction = {
    label: t('profile.photo.remove'),
    icon: Trash,
    danger: true,
    onPress: () => setPhoto.mutate(null),
  };

  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;

  return (
    <Stack gap="sm">
      <ListCard>
        <ListRow
          title={t(me.photoUrl ? 'profile.photo.change' : 'profile.photo.add')}
          subtitle={t('profile.photo.hint')}
          leading={<Avatar person={{ ...me, displayName }} size={60} />}
          trailing={setPhoto.isPending ? spinner : <Icon icon={Camera} tone="accent" />}
          disabled={setPhoto.isPending}
          onPress={openMenu}
        />
      </ListCard>
      <ErrorText message={trouble ? t(`profile.photo.${trouble}`) : setPhoto.error?.message} />
      {trouble === 'denied' && <TextLink label={t('common.openSettings')} onPress={openSettings} />}

      <ActionSheet
        open={menuOpen}
        title={t('profile.photo.title')}
        actions={me.photoUrl ? [...sources, removal] : sources}
        onClose={() => setMenuOpen(false)}
      />
    </Stack>
  );
}
