import { useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/modals';
import { ListRow } from '@/components/ui';
import { useAppearance } from '@/hooks/settings/useAppearance';
import type { AppearancePreference } from '@/stores/appearanceStore';

const options: SheetOption<AppearancePreference>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Follows your phone',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceRow() {
  const { preference, setPreference } = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        icon="contrast-outline"
        value={options.find(({ value }) => value === preference)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="Appearance"
          options={options}
          selectedValue={preference}
          onSelect={setPreference}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
