import type { ComponentType } from "react";

/** Only the write of one entry is atomic. A write rejects when storage is full. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of `keys`, with null for a missing one. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files by bare name. An address is good for this launch only: never store one. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  address(name: string): Promise<string | null>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Documents {
  /** Reads an address that a picker or the image manipulator gave. */
  read(address: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Sends a UTF-8 text file to the share sheet. */
  share(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Deletes the temporary copies of exported, picked and resized files. */
  clearCache(): Promise<void>;
}

export interface Alarm {
  /** Scheduling an id again replaces the earlier alarm. */
  id: string;
  fireAt: number;
  title: string;
  body: string;
  itemId: string | null;
}

/** Local notifications. */
export interface Alarms {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  pending(): Promise<Alarm[]>;
  schedule(alarm: Alarm): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tapped notification, the one that launched the app included. */
  onOpen(listener: (alarm: Alarm) => void): () => void;
}

/** Mounted while the person picks, and unmounted after either callback. */
export interface DatePickerProps {
  mode: "date" | "time";
  label: string;
  value: Date;
  minimum?: Date;
  onPick(value: Date): void;
  onCancel(): void;
}

/** Each call rejects when the store cannot be reached. */
export interface BillingService {
  purchasePro(): Promise<"purchased" | "cancelled">;
  restore(): Promise<{ isPro: boolean }>;
  getEntitlement(): Promise<{ isPro: boolean }>;
}

/** Everything outside the app that differs between a phone and a browser. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStore;
  secrets: SecretStore;
  photoFiles: PhotoFiles;
  documents: Documents;
  alarms: Alarms;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build with no provider. */
  ads: { Banner: ComponentType } | null;
  billing: BillingService | null;
}
