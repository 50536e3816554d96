import type { Trap } from '@/types/api';

/** Captures the text around a label's last number. */
const NUMBERED_LABEL_PATTERN = /^(.*?)(\d{1,9})(\D*)$/;
const DEFAULT_FIRST_LABEL = 'T-01';

export function isNumberedLabel(label: string): boolean {
  return NUMBERED_LABEL_PATTERN.test(label);
}

/** Adds `offset` to the last number of `label` and keeps its zero padding. */
function incrementLabel(label: string, offset: number): string {
  return label.replace(
    NUMBERED_LABEL_PATTERN,
    (_, prefix: string, digits: string, suffix: string) =>
      `${prefix}${String(Number(digits) + offset).padStart(digits.length, '0')}${suffix}`
  );
}

export function createLabelSequence(
  firstLabel: string,
  labelCount: number
): string[] {
  return Array.from({ length: labelCount }, (_, index) =>
    incrementLabel(firstLabel, index)
  );
}

/** Labels are unique per customer regardless of letter case. */
export function createTakenLabelTest(
  traps: readonly Pick<Trap, 'label'>[]
): (label: string) => boolean {
  const takenLabels = new Set(traps.map(trap => trap.label.toLowerCase()));
  return label => takenLabels.has(label.toLowerCase());
}

/** Of traps that were created together, the last one in `traps` wins. */
export function findNewestTrap<Item extends Pick<Trap, 'createdAt'>>(
  traps: readonly Item[]
): Item | undefined {
  return traps.reduce<Item | undefined>(
    (newest, trap) =>
      newest && Date.parse(newest.createdAt) > Date.parse(trap.createdAt)
        ? newest
        : trap,
    undefined
  );
}

/** The first free label after the newest numbered one among a customer's `traps`. */
export function suggestLabel(
  traps: readonly Pick<Trap, 'label' | 'createdAt'>[]
): string {
  const isTaken = createTakenLabelTest(traps);
  const numberedTraps = traps.filter(trap => isNumberedLabel(trap.label));
  let label = findNewestTrap(numberedTraps)?.label ?? DEFAULT_FIRST_LABEL;
  while (isTaken(label)) label = incrementLabel(label, 1);
  return label;
}
