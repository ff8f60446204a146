import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);
