const INITIAL_DELAY_MS = 1000;

export interface BackoffTimer {
  /** Schedules the callback, unless it is already scheduled. */
  schedule: (minDelayMs?: number) => void;
  cancel: () => void;
  /** Cancels the timer and returns to the initial delay. */
  reset: () => void;
}

/** Doubles the delay up to `maxDelayMs`. Jitter spreads clients after an outage. */
export function createBackoffTimer(
  callback: () => void,
  maxDelayMs: number
): BackoffTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function schedule(minDelayMs = 0) {
    if (timer !== undefined) return;
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, maxDelayMs);
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    attemptCount += 1;
    timer = setTimeout(
      () => {
        timer = undefined;
        callback();
      },
      Math.max(jitteredDelayMs, minDelayMs)
    );
  }

  function reset() {
    cancel();
    attemptCount = 0;
  }

  return { schedule, cancel, reset };
}
