import { createContext } from 'react';

/** True in a header over a picture, whose floating buttons are translucent. */
export const IsOverPictureContext = createContext(false);
