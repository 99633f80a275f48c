import { createContext } from 'react';

/** The search query whose words are highlighted in document text. */
export const HighlightContext = createContext('');
