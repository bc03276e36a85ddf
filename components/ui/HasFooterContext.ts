import { createContext } from 'react';

/** True in the content of a screen whose footer holds its one filled button. */
export const HasFooterContext = createContext(false);
