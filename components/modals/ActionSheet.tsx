import { ListGroup, ListRow, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={label}
            accessibilityLabel={label}
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
