import type { LiveResource } from '@/types/api';
import { createEventChannel } from '@/utils/async/eventChannel';

/** Without `resource`, anything may have changed. Without `ids`, any of its records. */
export interface Change {
  resource?: LiveResource;
  ids?: readonly string[];
}

export const changeEvents = createEventChannel<Change>();
