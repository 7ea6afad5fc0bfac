import {
  BLOCKING_WARNINGS,
  comparePack,
  gravestFirst,
  packWarnings,
  RIGHTS,
  WARNINGS_TO_CONFIRM,
  type CheckRequest,
  type Pack,
  type Rejection,
  type Right,
  type Warning,
} from '@duovink/core';
import { useState } from 'react';
import { useToday } from './useServerTime';
import { useStores } from './useStores';

type Item = Right | Warning;

export interface Check {
  /** The server's, and those of the checker's own scan. */
  warnings: Warning[];
  toConfirm: Warning[];
  blocker: Warning | undefined;
  pack: Pack | null;
  mayApprove: boolean;
  isTicked(item: Item): boolean;
  toggle(item: Item): void;
  setPackCode(code: string): void;
  approve(): Promise<unknown>;
  reject(rejection: Rejection): Promise<unknown>;
}

/** The checker's work on one request, until she decides. */
export function useCheck(request: CheckRequest): Check {
  const { command } = useStores().requests.getState();
  const today = useToday();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [packCode, setPackCode] = useState<string | null>(null);

  const { id } = request;
  const seenLastDoseId = request.recent.lastDose?.requestId;
  // Having seen one earlier dose is not having seen the next.
  const keyOf = (item: Item): string => (item === 'too_soon' ? `${item} ${seenLastDoseId}` : item);
  const isTicked = (item: Item): boolean => !!ticks[keyOf(item)];
  const pack = packCode ? comparePack(packCode, request.prescription.barcode) : null;
  const warnings = gravestFirst([...request.warnings, ...packWarnings([pack], today)]);
  const toConfirm = warnings.filter((warning) => WARNINGS_TO_CONFIRM.includes(warning));
  const blocker = BLOCKING_WARNINGS.find((warning) => warnings.includes(warning));
  const checks = Object.fromEntries(RIGHTS.map((right) => [right, isTicked(right)])) as Record<
    Right,
    true
  >;

  return {
    warnings,
    toConfirm,
    blocker,
    pack,
    isTicked,
    setPackCode,
    mayApprove: !blocker && [...RIGHTS, ...toConfirm].every(isTicked),
    toggle: (item) => setTicks((before) => ({ ...before, [keyOf(item)]: !before[keyOf(item)] })),
    approve: () =>
      command('approve', { id, body: { checks, packCode, seen: warnings, seenLastDoseId } }),
    reject: (rejection) => command('reject', { id, body: { ...rejection, packCode } }),
  };
}
