import { useTranslation } from 'react-i18next';
import { IconButton, MoreMenu } from '../ui';
import type { Offer } from './useRelationOffers';

const ROOM = 2;

interface Props {
  offers: Offer[];
  name: string;
  /** Fills the main button, for an offer that is waiting on the viewer. */
  stressed: boolean;
}

/** Offers as icon buttons, with those that don't fit a row behind a menu. */
export function OfferIcons({ offers, name, stressed }: Props) {
  const { t } = useTranslation();
  const shown = offers.length > ROOM ? offers.slice(0, ROOM - 1) : offers;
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
      {offers.length > shown.length && (
        <MoreMenu
          title={name}
          label={labelOf(t('packs.actions.more'))}
          actions={offers.slice(shown.length)}
        />
      )}
    </>
  );
}
