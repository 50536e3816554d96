import { Button, Notice } from '@/components/ui';
import type { DetectionProblem, Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { formatTimeAgo } from '@/utils/formatTime';

interface TrapNoticesProps {
  trap: Trap;
  now: Date;
  /** Absent for a user who may not edit trap types. */
  onFixDetection?: () => void;
}

const detectionCauses: Record<DetectionProblem, string> = {
  no_mapping:
    'This trap reports, but its type does not say which field signals a catch.',
  field_missing:
    'This trap reports, but never with the field that its type uses to signal a catch.',
};

/** What needs attention beyond the trap's state, most urgent first. */
export function TrapNotices({ trap, now, onFixDetection }: TrapNoticesProps) {
  const { detectionProblem, needsEmptyingSince, signalLostAt, lastSeenAt } =
    trap;
  const isWaiting = trap.monitoring === 'waiting';

  return (
    <>
      {needsEmptyingSince && (
        <Notice
          tone="danger"
          icon="paw"
          title="Needs emptying"
          message={`Activated ${formatTimeAgo(needsEmptyingSince, now)}. Register a service when it is emptied.`}
        />
      )}
      {detectionProblem && (
        <Notice
          icon="eye-off-outline"
          title="Activations cannot be detected"
          message={joinParts(
            [
              detectionCauses[detectionProblem],
              !onFixDetection && 'Ask the account owner to set up detection.',
            ],
            ' '
          )}
        >
          {onFixDetection && (
            <Button
              variant="outline"
              label="Set up detection"
              onPress={onFixDetection}
            />
          )}
        </Notice>
      )}
      {signalLostAt && !isWaiting && (
        <Notice
          tone="muted"
          icon="cloud-offline"
          title="No signal"
          message={`Last heard from ${formatTimeAgo(lastSeenAt ?? signalLostAt, now)}, so a catch would go unreported. Check its battery and coverage.`}
        />
      )}
      {isWaiting && (
        <Notice
          tone={signalLostAt ? 'warning' : 'info'}
          icon="radio-outline"
          title="Waiting for first signal"
          message={`Nothing has arrived from ${trap.hardwareId} yet. Switch the trap on, and check that this ID matches the one printed on it.`}
        />
      )}
    </>
  );
}
