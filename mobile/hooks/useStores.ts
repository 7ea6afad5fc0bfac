import type { Me, MyTeam } from '@duovink/core';
import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ConnectionState } from '../stores/connection-store';
import type { Stores } from '../stores/create-stores';
import type { RequestStoreState } from '../stores/request-store';
import type { SessionState } from '../stores/session-store';

export const StoresContext = createContext<Stores | null>(null);

/** Who is signed in, and the team that they are working in. A backup from outside has none. */
export const PersonContext = createContext<
  (Omit<Me, 'now' | 'languageChosen'> & { team: MyTeam | undefined }) | null
>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This component is rendered outside its provider.');
  return value;
}

export const useStores = (): Stores => useProvided(StoresContext);
export const useMe = (): NonNullable<React.ContextType<typeof PersonContext>> =>
  useProvided(PersonContext);

/** For screens that exist only within a team. */
export function useTeam(): MyTeam {
  const { team } = useMe();
  if (!team) throw new Error('This screen needs a team.');
  return team;
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useStores().session, select);
}

export function useConnection<Value>(select: (state: ConnectionState) => Value): Value {
  return useStore(useStores().connection, useShallow(select));
}

export function useRequests<Value>(select: (state: RequestStoreState) => Value): Value {
  return useStore(useStores().requests, useShallow(select));
}
