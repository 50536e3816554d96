import { Switch, View } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import { brandColors } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the platform's switch is too small for gloves. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      role="switch"
      accessibilityLabel={title}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={4}
      icon={icon}
      isChecked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            thumbColor={brandColors.white}
            trackColor={{
              false: palette.tones.muted.solid,
              true: palette.primary,
            }}
          />
        </View>
      }
    />
  );
}
