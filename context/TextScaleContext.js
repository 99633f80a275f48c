import { createContext } from 'react';

/** The factor by which AppText scales its font size. Documents set it from the user's setting. */
export const TextScaleContext = createContext(1);
