import { FieldFrame, FormSection } from '@/components/forms';
import { AppText } from '@/components/ui';
import type { DraftDetails } from '@/services/outbox/visitDraftFormat';
import type { ServiceActionKind } from '@/types/api';
import { formatCount, formatNumber } from '@/utils/formatText';
import type { ActionCoverage } from '@/utils/visits/visitDraft';

import { ActionDetailFields } from './ActionDetailFields';
import { ActionGrid, type ActionChoice } from './ActionGrid';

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

function getChoice(
  { action, appliedCount, eligibleCount }: ActionCoverage,
  selectedCount: number
): ActionChoice {
  const isComplete = appliedCount === eligibleCount;
  const count = appliedCount || eligibleCount;
  return {
    action,
    state: isComplete || appliedCount === 0 ? isComplete : 'mixed',
    caption:
      count < selectedCount
        ? `${formatNumber(count)} of ${formatCount(selectedCount, 'trap')}`
        : undefined,
  };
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
          <ActionGrid
            choices={coverage.map(item => getChoice(item, selectedCount))}
            onChange={onSetAction}
          />
        </FieldFrame>
      )}
      <ActionDetailFields
        actions={appliedActions}
        details={details}
        isCatchCountShared={coverage.some(
          ({ action, appliedCount }) => action === 'emptied' && appliedCount > 1
        )}
        onChange={onChangeDetails}
      />
      {hasDetails && selectedCount > 1 && (
        <AppText variant="detail" color="textTertiary">
          These details apply to each trap with that work. Tap the pencil beside
          a trap to give it its own.
        </AppText>
      )}
    </FormSection>
  );
}
