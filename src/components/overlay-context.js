import { createContext } from 'react';

/** `{ topOverlayId, registerOverlay }`. `registerOverlay(id)` returns the function that unregisters the overlay. */
export const OverlayContext = createContext(null);
