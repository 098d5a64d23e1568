import { createContext, useContext } from 'react';
import type { RootStore } from './RootStore';

export const StoresContext = createContext<RootStore | null>(null);

/** A component that reads one of its stores must be an `observer`. */
export function useStores(): RootStore {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('This component needs <App> above it.');
  return stores;
}
