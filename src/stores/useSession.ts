import { createContext, useContext } from 'react';
import type { Session } from './Session';

export const SessionContext = createContext<Session | null>(null);

/** A component that reads one of its stores must be an `observer`. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This component needs <App> above it.');
  return session;
}
