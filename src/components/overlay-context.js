import { createContext } from 'react';

/** A function that registers an open overlay and returns the function that unregisters it. */
export const OverlayContext = createContext(null);
