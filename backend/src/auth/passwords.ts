import { Refusal } from '@duovink/core';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

const MOST_WAITING = 500;

// One hash at a time leaves the other cores to dispatch when a whole shift signs in.
const queue = pLimit(1);

/** Runs work that checks a secret in its turn. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MOST_WAITING) throw new Refusal('rate_limited');
  return queue(work);
}

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
export function matchesSecret(stored: string | null | undefined, secret: string): Promise<boolean> {
  return stored ? verify(stored, secret) : hash(secret).then(() => false);
}
