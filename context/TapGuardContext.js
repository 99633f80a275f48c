import { createContext } from 'react';

/** True while the enclosing content ignores taps. See components/TapGuard.js. */
export const TapGuardContext = createContext(false);

/** A function that guards the whole enclosing TapGuardLayer. */
export const RestartTapGuardContext = createContext(() => {});
