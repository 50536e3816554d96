import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FieldFrame, TextField } from '@/components/forms';
import { BottomSheet } from '@/components/modals';
import { ButtonRow } from '@/components/ui';
import type {
  DraftDetails,
  DraftTrap,
} from '@/services/outbox/visitDraftFormat';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import {
  addActions,
  setAction,
  type TrapOption,
} from '@/utils/visits/visitDraft';
import { validateNote } from '@/utils/visits/visitValidation';

import { ActionDetailFields } from './ActionDetailFields';
import { ActionGrid } from './ActionGrid';
import { describeTrapOption } from './TrapOptionRow';

interface TrapAdjustmentSheetProps {
  option: TrapOption;
  draftTrap: DraftTrap;
  sharedDetails: DraftDetails;
  /** The selected trap that follows this one. */
  nextOption?: TrapOption;
  onChange: (changes: Partial<DraftTrap>) => void;
  onAdjust: (option: TrapOption) => void;
  onClose: () => void;
}

/** Keeps the focused field above the sheet's buttons, which sit on the keyboard. */
const KEYBOARD_OFFSET = TOUCH_TARGET_SIZE + 2 * spacing.xxl;

/** Each change applies at once, so closing the sheet in any way loses nothing. */
export function TrapAdjustmentSheet({
  option,
  draftTrap: { actions, details, note },
  sharedDetails,
  nextOption,
  onChange,
  onAdjust,
  onClose,
}: TrapAdjustmentSheetProps) {
  return (
    <BottomSheet
      // At full height, the actions stay put when their fields appear.
      hasList
      title={option.label}
      subtitle={describeTrapOption(option)}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            nextOption && {
              label: 'Next trap',
              variant: 'secondary',
              onPress: () => onAdjust(nextOption),
            },
            { label: 'Done', onPress: onClose },
          ]}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        key={option.id}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <FieldFrame label="Work done">
          <ActionGrid
            choices={addActions(option.offeredActions, actions).map(action => ({
              action,
              state: actions.includes(action),
            }))}
            trapLabel={option.label}
            onChange={(action, isApplied) =>
              onChange({ actions: setAction(actions, action, isApplied) })
            }
          />
        </FieldFrame>
        <ActionDetailFields
          actions={actions}
          details={details}
          defaults={sharedDetails}
          onChange={nextDetails => onChange({ details: nextDetails })}
        />
        <TextField
          label="Note on this trap"
          placeholder="Optional"
          multiline
          value={note}
          error={validateNote(note)}
          onChangeText={text => onChange({ note: text })}
        />
      </KeyboardAwareScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
