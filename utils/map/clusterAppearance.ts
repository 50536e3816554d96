import type { TrapState } from '@/types/api';

/** The states of a placed trap, worst first. */
export const CLUSTER_STATES = ['activated', 'no_signal', 'ok'] as const;
export type ClusterState = (typeof CLUSTER_STATES)[number];

const MAX_EXACT_COUNT = 19;
const COUNT_STEPS = [1000, 500, 200, 100, 50, 30, 20];

/** Every count that has a marker image. */
export const CLUSTER_IMAGE_COUNTS = [
  ...COUNT_STEPS,
  ...Array.from(
    { length: MAX_EXACT_COUNT - 1 },
    (_, index) => MAX_EXACT_COUNT - index
  ),
];

export function getClusterImageCount(trapCount: number): number {
  return COUNT_STEPS.find(step => trapCount >= step) ?? trapCount;
}

/** "14", "50+", "1k+". */
export function formatClusterCount(imageCount: number): string {
  if (imageCount <= MAX_EXACT_COUNT) return String(imageCount);
  return imageCount < 1000 ? `${imageCount}+` : `${imageCount / 1000}k+`;
}

export function getWorstState(
  states: readonly (TrapState | undefined)[]
): ClusterState {
  return CLUSTER_STATES.find(state => states.includes(state)) ?? 'ok';
}
