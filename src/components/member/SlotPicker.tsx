import { SLOT_HOURS, SLOTS, type Slot } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils';
import { OptionCard, Row } from '../ui';
import { slotIcons } from './icons';

interface Props {
  value: readonly Slot[];
  onChange: (slots: Slot[]) => void;
}

export function SlotPicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Row role="group" aria-label={t('training.fields.slots')} gap="sm" align="stretch" wrap>
      {SLOTS.map(slot => (
        <OptionCard
          key={slot}
          tile
          role="checkbox"
          title={t(`training.slots.${slot}.label`)}
          description={`${SLOT_HOURS[slot].from}–${SLOT_HOURS[slot].to}`}
          icon={slotIcons[slot]}
          selected={value.includes(slot)}
          onPress={() => onChange(toggled(value, slot))}
        />
      ))}
    </Row>
  );
}
