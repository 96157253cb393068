import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type MenuAction } from './ActionSheet';
import { IconButton } from './IconButton';
import { useSheet } from './useSheet';

interface Props {
  title: string;
  actions: readonly MenuAction[];
  label?: string;
}

/** A button with three dots, and the menu behind it. */
export function MoreMenu({ label, ...menu }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();

  return (
    <>
      <IconButton icon={Ellipsis} label={label ?? t('common.more')} onPress={openSheet} />
      <ActionSheet {...sheet} {...menu} />
    </>
  );
}
