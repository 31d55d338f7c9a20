import { createContext } from 'react';

/** What directly contains a row or card, which decides its padding and whether it stretches. */
export const LayoutContext = createContext<'default' | 'rowGroup' | 'tileRow'>('default');
