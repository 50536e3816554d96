import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { FieldFrame, SelectField, useControlStyles } from '@/components/forms';
import { BottomSheet } from '@/components/modals';
import { describeConsumables } from '@/components/trapTypes/describeConsumables';
import { trapTypeIcons } from '@/components/trapTypes/trapTypeIcons';
import { AppText, Button, Icon } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { textVariants, TOUCH_TARGET_SIZE } from '@/theme';
import type { TrapType } from '@/types/api';

interface TrapTypePickerProps {
  trapTypes: readonly TrapType[];
  /** Empty before a type is chosen. */
  selectedId: string;
  error?: string;
  onChange: (typeId: string) => void;
}

const LABEL = 'Trap type';
const PLACEHOLDER = 'Choose a type';

/** The platform's picker is a drop-down on Android, and on iOS a wheel that needs a sheet. */
export function TrapTypePicker({
  trapTypes,
  selectedId,
  error,
  onChange,
}: TrapTypePickerProps) {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedType = trapTypes.find(({ id }) => id === selectedId);
  const icon = selectedType && trapTypeIcons[selectedType.icon];
  const hint = selectedType && describeConsumables(selectedType);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={LABEL}
      prompt={LABEL}
      selectedValue={selectedId}
      onValueChange={typeId => onChange(typeId)}
      dropdownIconColor={styles.dropdown.color}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      <Picker.Item label={PLACEHOLDER} value="" />
      {trapTypes.map(({ id, name }) => (
        <Picker.Item key={id} label={name} value={id} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <FieldFrame label={LABEL} hint={hint} error={error}>
        <View
          style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}
        >
          {icon && <Icon name={icon} color="textTertiary" />}
          {picker}
        </View>
      </FieldFrame>
    );
  }

  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <SelectField
        label={LABEL}
        placeholder={PLACEHOLDER}
        valueText={selectedType?.name}
        icon={icon}
        hint={hint}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={LABEL}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {picker}
          <AppText color="textSecondary" style={styles.wheelHint}>
            {hint}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  dropdown: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    borderWidth: 0,
    color: palette.textPrimary,
    backgroundColor: palette.card,
  },
  wheelItem: { color: palette.textPrimary },
  // Room for two lines, so that the wheel stays put while it turns.
  wheelHint: {
    minHeight: 2 * textVariants.body.lineHeight,
    textAlign: 'center',
  },
}));
