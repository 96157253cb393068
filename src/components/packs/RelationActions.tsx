import type { Card } from '@liftkin/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../utils';
import { Button, ButtonRow, ConfirmSheet, Stack, useSheet } from '../ui';
import { OfferIcons } from './OfferIcons';
import { RelationLine } from './RelationLine';
import { useRelationOffers, type RelationOptions } from './useRelationOffers';

interface Props extends RelationOptions {
  member: Card;
  /** At the end of a row: how many icon buttons there is room for. */
  icons?: 1 | 2;
  /** A button to stand before the others. */
  children?: ReactNode;
}

/** How the viewer stands with a member and what they can do next, wherever that member appears. */
export function RelationActions({ member, icons, children, ...options }: Props) {
  const { t } = useTranslation();
  const [removal, askToRemove] = useSheet();
  const { offers, remove } = useRelationOffers(member, options, askToRemove);
  const name = firstName(member.displayName);

  return (
    <>
      {icons ? (
        <OfferIcons
          room={icons}
          offers={offers}
          name={member.displayName}
          stressed={member.relation.state === 'incoming'}
        />
      ) : (
        <Stack gap="sm">
          {!options.answers && <RelationLine member={member} />}
          <ButtonRow>
            {children}
            {offers.map(({ main, icon, ...offer }) => (
              <Button
                key={offer.label}
                {...offer}
                icon={main ? icon : undefined}
                variant={main ? 'primary' : 'secondary'}
                grow={1}
              />
            ))}
          </ButtonRow>
        </Stack>
      )}

      <ConfirmSheet
        {...removal}
        danger
        title={t('packs.remove.title', { name })}
        body={t('packs.remove.body', { name })}
        confirmLabel={t('packs.remove.confirm')}
        onConfirm={() => {
          removal.onClose();
          remove();
        }}
      />
    </>
  );
}
