import { createContext, use } from 'react';

/** True inside a screen that is mounted but hidden. A modal would otherwise stay on top. */
export const ScreenHiddenContext = createContext(false);

export const useIsScreenHidden = () => use(ScreenHiddenContext);
