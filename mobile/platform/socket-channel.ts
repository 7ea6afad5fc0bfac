import { CLOSE_CODES, SECOND, TIMING, type DeviceFrame, type ServerFrame } from '@duovink/core';
import type { KeyValueStore, Notifier, PushChannel, PushEvent } from '../services/platform';
import { inBackground } from '../utils/in-background';
import { lastingId } from './lasting-id';

const KEY = 'duovink.push-token';
const CONNECT_WITHIN_MS = 10 * SECOND;
const LONGEST_PAUSE_MS = 4 * SECOND;
const REFUSALS: number[] = [CLOSE_CODES.signedOut, CLOSE_CODES.unknownPushToken];

/** Push over a WebSocket to our own server. */
export function createSocketChannel(
  serverUrl: string,
  notifier: Notifier,
  secrets: KeyValueStore
): PushChannel {
  let handle = async (_event: PushEvent): Promise<void> => {};
  let storedToken: Promise<string> | undefined;
  let hello = { token: '', pushToken: '' };
  let socket: WebSocket | undefined;
  let failures = 0;
  // While connected it watches for silence; otherwise it starts the next try.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(milliseconds: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  }

  function close(refused = false): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    inBackground(handle({ type: 'closed', refused }));
  }

  function reconnect(): void {
    close();
    // The first try uses no timer, since Android pauses those in the background.
    if (failures++ === 0) open();
    else after(Math.random() * Math.min(250 * 2 ** failures, LONGEST_PAUSE_MS), open);
  }

  function open(): void {
    const opened = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/push`);
    const send = (frame: DeviceFrame): void => {
      if (opened === socket) opened.send(JSON.stringify(frame));
    };
    socket = opened;
    after(CONNECT_WITHIN_MS, reconnect);
    opened.onopen = () => send({ type: 'hello', ...hello });
    opened.onclose = ({ code }) => (REFUSALS.includes(code) ? close(true) : reconnect());
    opened.onmessage = ({ data }) => {
      const frame: ServerFrame = JSON.parse(data);
      after(TIMING.silence, reconnect);
      if (frame.type === 'ping') {
        failures = 0;
        return send({ type: 'pong' });
      }
      inBackground(
        handle(frame).then(
          () => frame.type === 'offer' && send({ type: 'ack', requestId: frame.requestId })
        )
      );
    };
  }

  return {
    async register(): Promise<string | null> {
      if (!(await notifier.isPermitted())) return null;
      hello = { ...hello, pushToken: await (storedToken ??= lastingId(secrets, KEY)) };
      return hello.pushToken;
    },
    onMessage(handler): void {
      handle = handler;
    },
    connect(token, afresh): void {
      if (socket && token === hello.token && !afresh) return;
      hello = { ...hello, token };
      close();
      open();
    },
    disconnect: () => close(),
    async unregister(): Promise<void> {
      close();
      storedToken = undefined;
      hello = { token: '', pushToken: '' };
      await secrets.removeItem(KEY);
    },
  };
}
