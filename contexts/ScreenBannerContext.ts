import { createContext, type ReactNode } from 'react';

/** The element that every `Screen` shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
