import { useMemo, type ReactNode } from 'react';

import { FormSection, TextField } from '@/components/forms';
import { FormScreen } from '@/components/layout';
import { Button, IconButton, Notice } from '@/components/ui';
import { NoteCount } from '@/components/visits/NoteCount';
import { describeReactivation } from '@/components/visits/visitWording';
import { WorkSection } from '@/components/visits/WorkSection';
import { useNow } from '@/hooks/useNow';
import {
  useVisitDraft,
  type VisitFormParams,
} from '@/hooks/visits/useVisitDraft';
import { useVisitSubmit } from '@/hooks/visits/useVisitSubmit';
import type { VisitDraft } from '@/services/outbox/visitDraftFormat';
import { formatCount, formatNameList, joinParts } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';
import {
  findReactivatedTraps,
  getActionCoverage,
  hasContent,
  setSharedAction,
} from '@/utils/visits/visitDraft';
import {
  getRejectionErrors,
  validateNote,
  validateVisitDraft,
  validateVisitTime,
  type VisitErrors,
} from '@/utils/visits/visitValidation';

import { VisitTimeField } from './VisitTimeField';
import { VisitTrapsSection } from './VisitTrapsSection';

interface VisitFormProps {
  params: VisitFormParams;
  renderHeader: (action?: ReactNode) => ReactNode;
  onDiscarded: () => void;
}

/** Names the sections with an error, because they may be scrolled out of view. */
function summarizeErrors(errors: VisitErrors): string | null {
  const sectionNames = [
    errors.traps && 'the traps',
    (errors.actions ?? errors.details) && 'the work done',
    errors.note && 'the note',
    errors.at && 'the time',
  ].flatMap(name => name || []);
  return sectionNames.length > 0
    ? `Not saved. Check ${formatNameList(sectionNames)}.`
    : null;
}

export function VisitForm({
  params,
  renderHeader,
  onDiscarded,
}: VisitFormProps) {
  const now = useNow();
  const state = useVisitDraft(params);
  const { draft, updateDraft, options, selectedOptions, rejectedVisit } = state;
  const submission = useVisitSubmit(state, onDiscarded);

  const errors = submission.isSubmitted ? validateVisitDraft(draft, now) : {};
  const rejection = rejectedVisit && getRejectionErrors(rejectedVisit, draft);
  const coverage = useMemo(
    () => getActionCoverage(draft.traps, selectedOptions),
    [draft.traps, selectedOptions]
  );
  const actionCount = coverage.reduce(
    (sum, { appliedCount }) => sum + appliedCount,
    0
  );
  const reactivatedOptions = findReactivatedTraps(draft, selectedOptions);
  const canDiscard =
    !rejectedVisit &&
    (state.isRestored || (state.isChanged && hasContent(draft)));

  const changeDraft = (changes: Partial<VisitDraft>) =>
    updateDraft(current => ({ ...current, ...changes }));
  const changeTime = (at: Date) => changeDraft({ at: at.toISOString() });

  return (
    <FormScreen
      header={renderHeader(
        canDiscard && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Discard draft"
            onPress={submission.discardDraft}
          />
        )
      )}
      error={
        submission.storageError ?? errors.content ?? summarizeErrors(errors)
      }
      submitButton={
        <Button
          label={joinParts([
            'Save visit',
            actionCount > 0 && formatCount(actionCount, 'action'),
          ])}
          isLoading={submission.isSaving}
          onPress={submission.saveVisit}
        />
      }
    >
      {rejectedVisit?.rejectionReason ? (
        <Notice
          tone="danger"
          title="The server did not accept this visit"
          message={rejectedVisit.rejectionReason}
        />
      ) : null}
      {state.isRestored && (
        <Notice
          tone="info"
          icon="create-outline"
          title="Continuing your draft"
          message={`Visit time: ${formatDateTime(draft.at, now)}`}
        />
      )}
      {submission.hasAutosaveFailed && (
        <Notice message="This phone cannot store a draft. Free up some storage space, and keep the app open until the visit is saved." />
      )}
      {options.length > 0 && (
        <>
          <VisitTrapsSection
            state={state}
            error={errors.traps}
            trapRejections={rejection?.errorsByTrapId}
          />
          <WorkSection
            coverage={coverage}
            selectedCount={selectedOptions.length}
            details={draft.sharedDetails}
            error={errors.actions}
            onSetAction={(action, isApplied) =>
              updateDraft(current =>
                setSharedAction(current, options, action, isApplied)
              )
            }
            onChangeDetails={sharedDetails => changeDraft({ sharedDetails })}
          />
        </>
      )}
      <FormSection
        title="Note"
        icon="create-outline"
        action={<NoteCount note={draft.note} />}
      >
        <TextField
          label="Note"
          isLabelHidden
          multiline
          placeholder="What you saw, did or advised"
          value={draft.note}
          hint={
            options.length === 0
              ? 'This customer has no traps yet, so the visit is a note.'
              : undefined
          }
          error={validateNote(draft.note) ?? rejection?.note}
          onChangeText={note => changeDraft({ note })}
        />
        <VisitTimeField
          at={draft.at}
          now={now}
          error={validateVisitTime(draft.at, now) ?? rejection?.at}
          onChange={changeTime}
        />
        {reactivatedOptions.length > 0 && (
          <Notice
            icon="flash-outline"
            {...describeReactivation(reactivatedOptions, draft.at, now)}
          >
            <Button
              variant="outline"
              label="Set time to now"
              onPress={() => changeTime(new Date())}
            />
          </Notice>
        )}
      </FormSection>
    </FormScreen>
  );
}
