import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'checkbox' | 'radio';
}

/** The visual part of a checkbox or radio; the row around it is the control. */
export function SelectionMark({
  isSelected,
  shape = 'checkbox',
}: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        shape === 'radio' && styles.radio,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.controlBorder,
    borderRadius: radii.badge,
  },
  radio: { borderRadius: radii.pill },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
