import { createContext } from 'react';

export const ParentModeContext = createContext(null);
