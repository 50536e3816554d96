import { createStore } from 'zustand';

import type { PasswordOffer } from '@/types/navigation';

/** Carries an offer across the navigator's switch from the sign-in screens to the tabs. */
export const passwordOfferStore = createStore<{ offer: PasswordOffer | null }>(
  () => ({ offer: null })
);
