import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/** A menu. The chosen action runs once the menu has gone, so it may open anything. */
export function ActionSheet({ actions, ...sheet }: Props) {
  const chosen = useRef<MenuAction>(null);

  function choose(action: MenuAction) {
    chosen.current = action;
    sheet.onClose();
  }

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <Sheet onClosed={runChosen} {...sheet}>
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.danger ? 'danger' : 'soft'}
            trailing={null}
            disabled={action.disabled}
            onPress={() => choose(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
