import {
  CLOSE_CODES,
  deviceFrameSchema,
  LIMITS,
  SECOND,
  TIMING,
  type DeviceFrame,
} from '@duovink/core';
import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { findCaller } from '../auth/repository';
import type { Context } from '../context';
import { confirmOffer } from '../requests/service';
import { send, type Line, type Presence } from './presence';

/** In real milliseconds, whatever clock the rules run on. */
export interface Heartbeat {
  ping: number;
  silence: number;
}

interface Peer {
  /** Undefined before hello, null while hello is being checked. */
  line?: Line | null;
  heardAt: number;
  pingedAt: number;
  framesSincePing: number;
}

const HELLO_WITHIN_MS = 10 * SECOND;
const MOST_FRAMES_PER_PING = 2000;
const TRY_AGAIN_LATER = 1013;
const RESTARTING = 1012;

function readFrame(data: RawData): DeviceFrame | undefined {
  try {
    return deviceFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Speaks the push protocol on /api/push. Returns the function that closes every connection. */
export function openGateway(
  context: Context,
  server: Server,
  presence: Presence,
  heartbeat: Heartbeat = TIMING
): () => void {
  const { db, clock, log } = context;
  const peers = new Map<WebSocket, Peer>();
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/api/push',
    maxPayload: LIMITS.frameBytes,
    clientTracking: false,
  });

  async function greet(
    socket: WebSocket,
    peer: Peer,
    token: string,
    pushToken: string
  ): Promise<void> {
    peer.line = null;
    const caller = await findCaller(db, token, clock.now());
    if (!caller) return socket.close(CLOSE_CODES.signedOut);
    const { user, deviceId, registration } = caller;
    if (registration?.pushToken !== pushToken) return socket.close(CLOSE_CODES.unknownPushToken);
    peer.line = {
      id: randomUUID(),
      socket,
      userId: user.id,
      deviceId,
      registrationId: registration.id,
      ready: false,
      watchedUntil: 0,
    };
    await presence.join(peer.line);
  }

  async function handle(
    socket: WebSocket,
    peer: Peer,
    frame: DeviceFrame | undefined
  ): Promise<void> {
    if (++peer.framesSincePing > MOST_FRAMES_PER_PING)
      return socket.close(CLOSE_CODES.tooManyFrames);
    if (frame?.type === 'hello' && peer.line === undefined)
      return greet(socket, peer, frame.token, frame.pushToken);
    if (!frame || frame.type === 'hello' || !peer.line?.ready)
      return socket.close(CLOSE_CODES.badFrame);
    peer.heardAt = performance.now();
    presence.hear(peer.line);
    if (frame.type === 'ack') await confirmOffer(context, peer.line, frame.requestId);
  }

  // Shared by all sockets, since a closure for each of 10,000 adds up.
  function onMessage(this: WebSocket, data: RawData): void {
    const peer = peers.get(this);
    if (!peer || this.readyState !== this.OPEN) return;
    handle(this, peer, readFrame(data)).catch((err: unknown) => {
      log.error({ err }, 'a push frame could not be handled');
      // On its return the device gets its offers again, and confirms them again.
      this.close(TRY_AGAIN_LATER);
    });
  }

  function onClose(this: WebSocket): void {
    const line = peers.get(this)?.line;
    peers.delete(this);
    if (line) presence.leave(line);
  }

  const onError = (err: Error): void => log.debug({ err }, 'a push connection broke');

  function admit(socket: WebSocket): void {
    const now = performance.now();
    peers.set(socket, { line: undefined, heardAt: now, pingedAt: now, framesSincePing: 0 });
    socket.on('message', onMessage).on('close', onClose).on('error', onError);
  }

  const PATROLS_PER_PING = 150;
  function patrol(): void {
    const now = performance.now();
    // Devices that all reconnected at once would otherwise be pinged in one long pause.
    let pingsLeft = 10 + (2 * peers.size) / PATROLS_PER_PING;
    peers.forEach((peer, socket) => {
      if (now - peer.heardAt >= (peer.line === undefined ? HELLO_WITHIN_MS : heartbeat.silence)) {
        socket.terminate();
      } else if (peer.line?.ready && now - peer.pingedAt >= heartbeat.ping && pingsLeft-- > 0) {
        peer.pingedAt = now;
        peer.framesSincePing = 0;
        send(socket, { type: 'ping' });
      }
    });
  }

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, admit)
  );
  const patrolling = setInterval(patrol, heartbeat.ping / PATROLS_PER_PING);

  return () => {
    clearInterval(patrolling);
    sockets.close();
    for (const socket of peers.keys()) {
      socket.close(RESTARTING);
      socket.terminate();
    }
  };
}
