import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is too small for gloves. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
}: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      accessibilityLabel={title}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={4}
      icon={icon}
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark isOn={value} />}
    />
  );
}
