import type { SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';

import type { Language } from '@/domain/language';
import type { PaperSize } from '@/domain/settings';

import type { FileStorage } from './file-storage';
import type { ScaleLink } from './scale-link';

/** The part of an expo-sqlite connection that drizzle's driver calls. */
export type SqliteClient = Pick<SQLiteDatabase, 'prepareSync'>;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PickedDocument {
  /** A cache copy, to pass to `FileStorage.importFile`. */
  uri: string;
  name: string;
  size: number | null;
}

/** Fills its parent; the user can scroll and zoom. */
export interface PdfViewerProps {
  uri: string;
  onError: (error: unknown) => void;
}

/** A modal that is open while it is mounted. Never mount it inside another modal. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;

  maximumDate?: Date;
  language: Language;
  colorScheme: 'light' | 'dark';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the phone and that cannot run in a browser or in Jest. */
export interface Services {
  openDatabase(): Promise<SqliteClient>;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  scaleLink: ScaleLink;
  createId(): string;
  /** Resolves with the URI of a cache file. A render can hang, and concurrent renders do. */
  renderPdf(document: { html: string; paperSize: PaperSize }): Promise<string>;
  /** Resolves on print or cancel; on Android at once, so the file must outlive the call. */
  printPdf(uri: string): Promise<void>;
  /** Resolves when the user sends or cancels. The attachment takes the file's name on disk. */
  shareFile(
    uri: string,
    mimeType: 'application/pdf' | 'application/zip' | 'text/csv',
  ): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
  openSystemSettings(): Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
