import { createContext } from 'react';

/** True while the surrounding bottom sheet is still sliding in. */
export const SheetEntranceContext = createContext(false);
