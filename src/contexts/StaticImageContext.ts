import {createContext} from 'react';

/** True inside a view that is captured as an image of fixed size, where text ignores the system text size. */
export const StaticImageContext = createContext(false);
