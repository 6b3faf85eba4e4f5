import type { ComponentType, ReactNode } from 'react';
import type { Language } from './locale';
import type { Day } from './wire';

export type SecretStore = {
  /** Null where nothing is stored. Rejects where the store cannot be read. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
};

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** AES-256-GCM. Keys and sealed texts are base64. */
export type Cipher = {
  createKey(): Promise<string>;
  seal(key: string, text: string): Promise<string>;
  /** Rejects where the key is wrong or the text was changed. */
  open(key: string, sealed: string): Promise<string>;
};

export type PageFile = { html: string; fileName: string };
export type TextFile = { text: string; fileName: string };
/** TrueType files, as base64. */
export type PrintFonts = { regular: string; bold: string };

/** Each call also resolves when the user cancels the system's sheet. */
export type Documents = {
  loadFonts(): Promise<PrintFonts>;
  print(page: PageFile): Promise<void>;
  sharePdf(page: PageFile): Promise<void>;
  shareCsv(file: TextFile): Promise<void>;
  /** Deletes every file that was made for sharing. */
  clear(): Promise<void>;
};

export type DeviceLock = {
  /** `unavailable`: the phone has neither biometrics nor a passcode. */
  authenticate(prompt: { title: string; cancel: string }): Promise<'passed' | 'failed' | 'unavailable'>;
  /** Keeps the app's picture out of Android's recent apps. */
  setCaptureBlocked(blocked: boolean): Promise<void>;
};

export type DateInputProps = {
  label: string;
  /** The chosen day in words, for screen readers. */
  valueText: string;
  value: Day | null;
  /** Where the picker opens while there is no value. */
  today: Day;
  language: Language;
  isDark: boolean;
  onChange(day: Day): void;
  /** The field's face. Pressing it opens the picker. */
  children: ReactNode;
};

/** Everything that the app needs from the phone. */
export type Device = {
  secrets: SecretStore;
  storage: KeyValueStore;
  cipher: Cipher;
  documents: Documents;
  lock: DeviceLock;
  DateInput: ComponentType<DateInputProps>;
  /** Reports each change of the phone's own network, and returns a function that stops. */
  watchNetwork(listener: (isConnected: boolean) => void): () => void;
  systemLanguage(): Language;
  /** A random UUID. */
  createId(): string;
  now(): Date;
  appVersion: string;
};
