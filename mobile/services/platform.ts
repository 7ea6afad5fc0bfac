import type { PushMessage } from '@duovink/core';
import type { Backend } from './backend';

// What the app needs from the world around it. An entry point hands these in.

export type PushEvent =
  | PushMessage
  | { type: 'ready' }
  /** `refused`: the server no longer knows this sign-in or push token. */
  | { type: 'closed'; refused: boolean };

export interface PushChannel {
  /** This device's push token, or null while notifications are refused. */
  register(): Promise<string | null>;
  /** An offer is confirmed to the server once the handler's promise resolves. */
  onMessage(handler: (event: PushEvent) => Promise<void>): void;
  unregister(): Promise<void>;
  /** Connects now, and keeps reconnecting. `afresh` distrusts a connection that looks open. */
  connect(sessionToken: string, afresh?: boolean): void;
  disconnect(): void;
}

export interface SystemNotice {
  title: string;
  body: string;
  /** A later notice about the same request replaces this one. */
  requestId?: string;
  silent?: boolean;
  /** Phones only: the OS shows the notification after this delay, even if the app is suspended. */
  delayMs?: number;
  /** Android only: adds a button with this label, which calls the `onDecline` handler. */
  declineLabel?: string;
}

export interface NotificationHandlers {
  onOpen(requestId: string): void;
  onDecline(requestId: string): void;
}

/** Something that the person must mend before alerts are dependable. */
export type Obstacle = 'battery' | 'sound';

export interface Notifier {
  /** What happens to the connection when the app leaves the screen. */
  background: 'service' | 'suspended' | 'tab';
  isPermitted(): Promise<boolean>;
  /** `insist` opens the system's settings if it will not ask again. */
  askPermission(insist: boolean): Promise<void>;
  show(notice: SystemNotice, channelName: string): Promise<void>;
  /** Without a request, all of them. */
  dismiss(requestId?: string): Promise<void>;
  setHandlers(handlers: NotificationHandlers): void;
  /** Keeps the app running in the background under this notice; null stops that. */
  stayRunning(notice: SystemNotice | null): Promise<void>;
  obstacle(): Promise<Obstacle | null>;
  mendObstacle(): Promise<void>;
}

export interface Ringer {
  setRinging(ringing: boolean): void;
  /** One short sound and a buzz. Only an approval gets the bright one. */
  signal(kind: 'approved' | 'attention'): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Unknown counts as online. */
  isOnline(): Promise<boolean>;
  /** Also when one network gives way to another. */
  onChange(handler: (online: boolean) => void): void;
}

export interface NamedFile {
  name: string;
  bytes: ArrayBuffer;
}

export interface Files {
  /** Null if the person chose none. */
  pick(mostBytes: number): Promise<NamedFile | null>;
  share(file: NamedFile, mediaType: string): Promise<void>;
  /** Deletes a temporary file that the camera or the image scaler made. */
  discard(uri: string): void;
  discardAll(): void;
}

export interface Platform {
  backend: Backend;
  push: PushChannel;
  notifier: Notifier;
  ringer: Ringer;
  network: Network;
  files: Files;
  /** The keychain, or what a browser tab has for one. */
  secrets: KeyValueStore;
  storage: KeyValueStore;
  deviceId(): Promise<string>;
}
