import { z } from 'zod';

import { createDurableStore } from './createDurableStore';

const preferencesSchema = z.object({
  hasPromptedForPush: z.boolean().optional(),
  lastBaitProduct: z.string().optional(),
  lastBaitAmountGrams: z.number().optional(),
  isSetupDismissed: z.boolean().optional(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Holds at most one value. */
export const preferencesStore = createDurableStore<Preferences>({
  name: 'preferences',
  format: { schema: preferencesSchema, migrations: [] },
  getId: () => 'current',
});

/** Never rejects: a lost preference is not worth interrupting the user. */
export function updatePreferences(changes: Preferences): Promise<void> {
  return preferencesStore
    .saveValues(([current]) => [{ ...current, ...changes }])
    .catch(() => undefined);
}
