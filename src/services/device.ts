import type { ComponentType } from 'react';

/** Everything that the phone itself provides. An entry point supplies one of each. */
export interface Device {
  calendar: Calendar;
  connectivity: Connectivity;
  crashReports: CrashReports;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  location: Locator;
  notifier: Notifier;
  photos: PhotoPicker;
  secureStore: KeyValueStore;
  sharing: Sharing;
  storage: KeyValueStore;
  /** Opens Liftkin's page in the system settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
  randomId(): string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'unasked';

export type Precision = 'approximate' | 'precise';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
}

export type FixResult = { status: 'found'; fix: Fix } | { status: 'denied' } | { status: 'no_fix' };

export interface Locator {
  /** Whether any location access is granted. Never prompts. */
  permission(): Promise<Permission>;
  /** Takes one fresh position, prompting for permission if needed. */
  locate(precision: Precision): Promise<FixResult>;
}

/** What `FormData` accepts as a file: a descriptor on a phone, a `Blob` elsewhere. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export type PhotoResult =
  | { status: 'picked'; uri: string; file: UploadFile }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  pick(source: 'library' | 'camera'): Promise<PhotoResult>;
}

/** The system's picker. It is open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  initial: Date;
  minimum?: Date;
  maximum?: Date;
  onPick(value: Date): void;
  onDismiss(): void;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
}

export interface Calendar {
  add(event: CalendarEvent): Promise<'saved' | 'cancelled' | 'denied'>;
}

export interface Haptics {
  tick(): void;
  success(): void;
}

export interface Connectivity {
  /** Calls back with the present state, then on each change. Returns a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface CrashReports {
  capture(error: unknown): void;
}

export interface Sharing {
  copy(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
}

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The `liftkin://` address that a tap opens. */
  link: string;
}

export interface Reminder extends Notice {
  at: Date;
}

/** The phone's notification tray. */
export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  show(notice: Notice): Promise<void>;
  /** Makes these the only reminders that are scheduled on the phone. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes everything, shown or scheduled. */
  clear(): Promise<void>;
  /** The link of the notice whose tap launched the app, if one did. */
  launchLink(): Promise<string | null>;
  onOpen(listener: (link: string) => void): () => void;
}
