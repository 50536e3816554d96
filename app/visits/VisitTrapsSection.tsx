import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { FieldFrame, FormSection } from '@/components/forms';
import { IconButton, ListGroup, ListRow } from '@/components/ui';
import { BulkSelectButtons } from '@/components/visits/BulkSelectButtons';
import { TrapAdjustmentSheet } from '@/components/visits/TrapAdjustmentSheet';
import { TrapOptionRow } from '@/components/visits/TrapOptionRow';
import { TrapPickerSheet } from '@/components/visits/TrapPickerSheet';
import type { VisitDraftState } from '@/hooks/visits/useVisitDraft';
import { formatNumber } from '@/utils/formatText';
import {
  isOptionDue,
  isTrapSelected,
  selectDueTraps,
  setTrapsSelected,
  updateTraps,
  type TrapOption,
} from '@/utils/visits/visitDraft';

interface VisitTrapsSectionProps {
  state: VisitDraftState;
  error?: string;
  /** The server's objections to a rejected visit, by trap ID. */
  trapRejections?: Record<string, string>;
}

/** More rows would push the work and the note out of reach; the rest are in the picker. */
const MAX_PREVIEW_COUNT = 3;

function getPreviewOptions(
  options: readonly TrapOption[],
  featuredOptions: readonly TrapOption[]
): readonly TrapOption[] {
  if (options.length <= MAX_PREVIEW_COUNT + 2) return options;
  const featuredIds = new Set(featuredOptions.map(option => option.id));
  return [
    ...options.filter(({ id }) => featuredIds.has(id)),
    ...options.filter(({ id }) => !featuredIds.has(id)),
  ].slice(0, MAX_PREVIEW_COUNT);
}

export function VisitTrapsSection({
  state: { draft, updateDraft, options, selectedOptions, pendingTrapIds },
  error,
  trapRejections,
}: VisitTrapsSectionProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [adjustedOption, setAdjustedOption] = useState<TrapOption | null>(null);
  // A snapshot of the selection, so that a row does not move when it is ticked.
  const [featuredOptions, setFeaturedOptions] = useState(selectedOptions);
  const previewOptions = getPreviewOptions(options, featuredOptions);
  const hasHiddenOptions = previewOptions.length < options.length;
  const hiddenSelectedCount =
    selectedOptions.length -
    previewOptions.filter(({ id }) => isTrapSelected(draft, id)).length;

  const selectOptions = useCallback(
    (targets: readonly TrapOption[], isSelected: boolean) =>
      updateDraft(current => setTrapsSelected(current, targets, isSelected)),
    [updateDraft]
  );
  const adjustOption = useCallback(
    (option: TrapOption) => {
      selectOptions([option], true);
      setAdjustedOption(option);
    },
    [selectOptions]
  );
  const areAllSelected = (targets: readonly TrapOption[]) =>
    targets.every(({ id }) => isTrapSelected(draft, id));

  function renderBulkButtons(targets: readonly TrapOption[]) {
    const dueOptions = targets.filter(
      option => isOptionDue(option) && !pendingTrapIds.has(option.id)
    );
    return (
      <BulkSelectButtons
        areAllSelected={areAllSelected(targets)}
        hasDueTraps={dueOptions.length > 0}
        onSetAll={isSelected => selectOptions(targets, isSelected)}
        onSelectDue={() => {
          updateDraft(current => selectDueTraps(current, dueOptions));
          setFeaturedOptions(dueOptions);
        }}
      />
    );
  }

  const renderOption = (option: TrapOption, isSiteShown: boolean) => (
    <TrapOptionRow
      option={option}
      draftTrap={draft.traps[option.id]}
      sharedActions={draft.sharedActions}
      isSiteShown={isSiteShown}
      hasPendingVisit={pendingTrapIds.has(option.id)}
      rejection={trapRejections?.[option.id]}
      onSelect={selectOptions}
      onAdjust={adjustOption}
    />
  );

  function renderAdjustmentSheet() {
    const draftTrap = adjustedOption && draft.traps[adjustedOption.id];
    if (!draftTrap) return null;
    const index = selectedOptions.findIndex(
      ({ id }) => id === adjustedOption.id
    );
    return (
      <TrapAdjustmentSheet
        option={adjustedOption}
        draftTrap={draftTrap}
        sharedDetails={draft.sharedDetails}
        nextOption={selectedOptions[index + 1]}
        onChange={changes =>
          updateDraft(current =>
            updateTraps(current, [adjustedOption], () => changes)
          )
        }
        onAdjust={adjustOption}
        onClose={() => setAdjustedOption(null)}
      />
    );
  }

  return (
    <FormSection
      title={`Traps · ${formatNumber(selectedOptions.length)} of ${formatNumber(options.length)}`}
      icon="cube-outline"
      action={
        hasHiddenOptions && (
          <IconButton
            icon="search"
            accessibilityLabel="Search traps"
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      {options.length > 1 && renderBulkButtons(options)}
      <FieldFrame label="Traps" isLabelHidden error={error}>
        <ListGroup>
          {previewOptions.map(option => (
            <View key={option.id}>{renderOption(option, true)}</View>
          ))}
          {hasHiddenOptions && (
            <ListRow
              title={`All ${formatNumber(options.length)} traps`}
              value={
                hiddenSelectedCount > 0
                  ? `+${formatNumber(hiddenSelectedCount)} selected`
                  : undefined
              }
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ListGroup>
      </FieldFrame>
      {isPickerOpen ? (
        <TrapPickerSheet
          options={options}
          selectedCount={selectedOptions.length}
          areAllSelected={areAllSelected}
          renderBulkButtons={renderBulkButtons}
          renderOption={option => renderOption(option, false)}
          onSelect={selectOptions}
          onClose={() => {
            setIsPickerOpen(false);
            setFeaturedOptions(selectedOptions);
          }}
        >
          {renderAdjustmentSheet()}
        </TrapPickerSheet>
      ) : (
        renderAdjustmentSheet()
      )}
    </FormSection>
  );
}
