import { useState, type ReactNode } from 'react';

import { ListRow, type IconName } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';

interface EditableRowProps {
  title: string;
  valueText: string;
  icon: IconName;
  isReadOnly?: boolean;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** Shows a setting that the server stores, and opens the sheet that changes it. */
export function EditableRow({
  title,
  valueText,
  icon,
  isReadOnly = false,
  renderSheet,
}: EditableRowProps) {
  const requireConnection = useRequireConnection();
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () =>
    setIsEditing(requireConnection('Changing this setting'));

  return (
    <>
      <ListRow
        title={title}
        subtitle={valueText}
        subtitleLineCount={4}
        icon={icon}
        onPress={isReadOnly ? undefined : openSheet}
      />
      {isEditing && renderSheet(() => setIsEditing(false))}
    </>
  );
}
