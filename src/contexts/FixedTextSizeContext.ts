import {createContext} from 'react';

/** True inside a layout of fixed size, where text must ignore the system text size. */
export const FixedTextSizeContext = createContext(false);
