import { FieldFrame, FormSection } from '@/components/forms';
import { AppText, Chip, ChipRow } from '@/components/ui';
import type { DraftDetails } from '@/services/outbox/visitDraftFormat';
import type { ServiceActionKind } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';
import type { ActionCoverage } from '@/utils/visitDraft';

import { ActionDetailFields } from './ActionDetailFields';
import { actionLabels } from './visitWording';

interface WorkSectionProps {
  coverage: ActionCoverage[];
  selectedCount: number;
  details: DraftDetails;
  error?: string;
  onSetAction: (action: ServiceActionKind, isApplied: boolean) => void;
  onChangeDetails: (details: DraftDetails) => void;
}

const ACTIONS_WITH_DETAILS: ServiceActionKind[] = [
  'inspection',
  'bait_changed',
  'emptied',
];

function getChipLabel(
  { action, appliedCount, eligibleCount }: ActionCoverage,
  selectedCount: number
): string {
  const count = appliedCount || eligibleCount;
  return joinParts([
    actionLabels[action],
    count < selectedCount &&
      `${formatNumber(count)} of ${formatNumber(selectedCount)}`,
  ]);
}

export function WorkSection({
  coverage,
  selectedCount,
  details,
  error,
  onSetAction,
  onChangeDetails,
}: WorkSectionProps) {
  const appliedActions = coverage
    .filter(({ appliedCount }) => appliedCount > 0)
    .map(({ action }) => action);
  const hasDetails = appliedActions.some(action =>
    ACTIONS_WITH_DETAILS.includes(action)
  );

  return (
    <FormSection title="Work done" icon="construct-outline">
      {selectedCount === 0 ? (
        <AppText color="textTertiary">
          Select the traps first. A visit can also be just a note.
        </AppText>
      ) : (
        <FieldFrame label="Work done" isLabelHidden error={error}>
          <ChipRow>
            {coverage.map(item => {
              const isComplete = item.appliedCount === item.eligibleCount;
              return (
                <Chip
                  key={item.action}
                  role="checkbox"
                  label={getChipLabel(item, selectedCount)}
                  isSelected={isComplete}
                  isMixed={!isComplete && item.appliedCount > 0}
                  onPress={() => onSetAction(item.action, !isComplete)}
                />
              );
            })}
          </ChipRow>
        </FieldFrame>
      )}
      <ActionDetailFields
        actions={appliedActions}
        details={details}
        onChange={onChangeDetails}
      />
      {hasDetails && selectedCount > 1 && (
        <AppText variant="detail" color="textTertiary">
          These details count for each trap. Use a trap’s pencil to give it its
          own.
        </AppText>
      )}
    </FormSection>
  );
}
