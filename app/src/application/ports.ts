import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** Text by key. One key is written whole or not at all; several may be written in part. */
export interface Storage {
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keysUnder(prefix: string): Promise<string[]>;
}

/** Tracks and audio, which are too large for `Storage`. */
export interface Files {
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  token?: string;
  json?: unknown;
  /** A file from `Files`: the whole body, or one part of a form. */
  file?: { name: string; type: string; form?: { part: string; fields: Record<string, string> } };
  /** A successful answer's body is then a `Uint8Array`. */
  wantsBytes?: boolean;
  timeoutMs?: number;
}

export interface HttpAnswer {
  status: number;
  body: unknown;
  /** Absent when something other than our server answered. */
  serverTime: number | undefined;
}

/** Rejects only when no answer came at all. */
export type Transport = (request: HttpRequest) => Promise<HttpAnswer>;

export interface Presence {
  isInForeground(): boolean;
  /** Calls back on reconnecting, on losing the connection and on coming to the foreground. */
  onChange(listener: () => void): Unsubscribe;
}

/** Other running copies of the app that share this device's storage: a browser's tabs. */
export interface Siblings {
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  announce(topic: string): void;
  onAnnounced(topic: string, listener: () => void): Unsubscribe;
}

/** Gains `install` when a newer version of the app has been fetched. */
export type Updates = StoreApi<{ install?: () => void }>;

/** What the account, the records and sync need of a device. */
export interface Device {
  storage: Storage;
  files: Files;
  tokenVault: TokenVault;
  transport: Transport;
  presence: Presence;
  siblings: Siblings;
  /** Absent where a store updates the app. */
  updates?: Updates;
  now(): number;
  newId(): string;
}
