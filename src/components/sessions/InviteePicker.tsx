import type { Person } from '@liftkin/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { toggled } from '../../utils';
import { Chip, ChipRow } from '../ui';

interface Props {
  packmates: readonly Person[];
  value: readonly string[];
  /** How many may be chosen. */
  room: number;
  onChange: (ids: string[]) => void;
}

export function InviteePicker({ packmates, value, room, onChange }: Props) {
  return (
    <ChipRow>
      {packmates.map(({ id, displayName }) => {
        const selected = value.includes(id);

        return (
          <Chip
            key={id}
            label={displayName}
            icon={selected ? Check : Plus}
            selected={selected}
            disabled={!selected && value.length >= room}
            onPress={() => onChange(toggled(value, id))}
          />
        );
      })}
    </ChipRow>
  );
}
