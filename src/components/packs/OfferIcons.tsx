import { useTranslation } from 'react-i18next';
import { IconButton, MoreMenu } from '../ui';
import type { Offer } from './useRelationOffers';

interface Props {
  offers: Offer[];
  room: 1 | 2;
  name: string;
  /** Fills the main button, for an offer that is waiting on the viewer. */
  stressed: boolean;
}

/** Offers as icon buttons, with those that don't fit a row behind a menu. */
export function OfferIcons({ offers, room, name, stressed }: Props) {
  const { t } = useTranslation();
  const shown = offers.length > room ? offers.slice(0, 1) : offers;
  const labelOf = (action: string) => t('packs.actionOn', { action, name });

  return (
    <>
      {shown.map(({ main, label, ...offer }) => (
        <IconButton
          key={label}
          {...offer}
          label={labelOf(label)}
          variant={main && stressed ? 'primary' : 'secondary'}
        />
      ))}
      {offers.length > room && room > 1 && (
        <MoreMenu
          title={name}
          label={labelOf(t('packs.actions.more'))}
          actions={offers.slice(shown.length)}
        />
      )}
    </>
  );
}
