import { CLOSE_CODES, TIMING, toIso, type ServerFrame } from '@duovink/core';
import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { Store } from '../context';
import type { Db } from '../database/database';
import { listOpenOffers } from '../requests/repository';
import type { Receiver } from './listener';
import type { Notice } from './notices';
import * as repository from './repository';

/** A device that has said hello. */
export interface Line {
  id: string;
  socket: WebSocket;
  userId: string;
  deviceId: string;
  registrationId: string;
  ready: boolean;
  /** Until then, hearing from it may make its owner a candidate again, so it is worth a write. */
  watchedUntil: number;
}

export function send(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** The devices connected to this replica, and their mirror in the database. */
export class Presence implements Receiver {
  private readonly replicaId = randomUUID();
  private readonly byUser = new Map<string, Line[]>();
  private readonly closed = new Set<string>();
  private readonly heard = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly requestSync: () => void
  ) {}

  private linesOf(userId: string): Line[] {
    return this.byUser.get(userId) ?? [];
  }

  private readyLines(): Line[] {
    return [...this.byUser.values()].flat().filter(({ ready }) => ready);
  }

  async join(line: Line): Promise<void> {
    const { id, socket, userId, registrationId } = line;
    const { db, clock } = this.store;
    // Listed before it is stored, so that a sign-out in between still finds it.
    this.byUser.set(userId, this.linesOf(userId).concat(line));
    try {
      line.ready = await repository.insertConnection(db, {
        id,
        registrationId,
        replicaId: this.replicaId,
        heardAt: toIso(clock.now()),
      });
    } finally {
      if (socket.readyState !== socket.OPEN) this.leave(line);
    }
    if (!line.ready) return socket.close(CLOSE_CODES.unknownPushToken);
    send(socket, { type: 'ready' });
    for (const offer of await listOpenOffers(db, userId)) this.deliver(line, offer);
  }

  leave(line: Line): void {
    const rest = this.linesOf(line.userId).filter((other) => other !== line);
    if (rest.length > 0) this.byUser.set(line.userId, rest);
    else this.byUser.delete(line.userId);
    this.closed.add(line.id);
    this.requestSync();
  }

  hear(line: Line): void {
    if (performance.now() > line.watchedUntil) return;
    this.heard.add(line.id);
    this.requestSync();
  }

  private deliver(line: Line, notice: Notice): void {
    if ('droppedRegistration' in notice) {
      if (notice.droppedRegistration !== line.registrationId) return;
      line.ready = false;
      line.socket.close(CLOSE_CODES.unknownPushToken);
    } else if (line.ready && notice.exceptDeviceId !== line.deviceId) {
      if ('requestId' in notice.message) line.watchedUntil = performance.now() + TIMING.deadline;
      send(line.socket, notice.message);
    }
  }

  receive(notice: Notice): void {
    for (const line of this.linesOf(notice.userId)) this.deliver(line, notice);
  }

  async catchUp(): Promise<void> {
    const lines = this.readyLines();
    const stored = await repository.listConnectionIds(this.store.db, this.replicaId);
    await Promise.all(
      lines.map(async (line) => {
        if (!stored.has(line.id))
          return this.deliver(line, {
            userId: line.userId,
            droppedRegistration: line.registrationId,
          });
        line.watchedUntil = performance.now() + TIMING.deadline;
        for (const offer of await listOpenOffers(this.store.db, line.userId))
          this.deliver(line, offer);
      })
    );
  }

  /** The heartbeat. What a failed one could not write stays noted for the next. */
  async sync(db: Db): Promise<void> {
    const { clock } = this.store;
    await drain(this.closed, (ids) => repository.deleteConnections(db, ids));
    await drain(this.heard, (ids) => repository.markHeard(db, ids, clock.now()));
    if (await repository.touchReplica(db, this.replicaId)) return;
    // Given up for dead, with all our connections. The devices must say hello again.
    for (const { socket } of this.readyLines()) socket.terminate();
  }

  retire(): Promise<void> {
    return repository.deleteReplica(this.store.db, this.replicaId);
  }
}

async function drain(pending: Set<string>, write: (ids: string[]) => Promise<void>): Promise<void> {
  if (pending.size === 0) return;
  const ids = [...pending];
  pending.clear();
  try {
    await write(ids);
  } catch (error) {
    for (const id of ids) pending.add(id);
    throw error;
  }
}
