import { useState, type ComponentProps } from 'react';

import { SwitchRow } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useAction } from '@/hooks/forms/useAction';

interface SettingSwitchRowProps extends Omit<
  ComponentProps<typeof SwitchRow>,
  'onChange'
> {
  onSave: (value: boolean) => Promise<void>;
}

/** Moves at once, and moves back with a toast if `onSave` rejects. */
export function SettingSwitchRow({
  value,
  onSave,
  ...rowProps
}: SettingSwitchRowProps) {
  const requireConnection = useRequireConnection();
  const { runAction } = useAction();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function changeValue(nextValue: boolean) {
    if (pendingValue !== null) return;
    if (!requireConnection('Changing this setting')) return;
    setPendingValue(nextValue);
    await runAction(() => onSave(nextValue));
    setPendingValue(null);
  }

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? value}
      onChange={changeValue}
    />
  );
}
