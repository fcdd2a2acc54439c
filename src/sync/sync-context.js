import { createContext } from 'react';

export const SyncContext = createContext(null);
