import type { ComponentType } from 'react';
import type { ReceiptFields, ReceiptHints } from '../utils/receipts/parseReceiptText';

/** Holds the refresh token between launches. */
export interface TokenStore {
  /** True when the server keeps the refresh token in an HttpOnly cookie, which scripts cannot read. */
  readonly usesCookie: boolean;
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
  /** Runs `task` while no other instance of the app, such as another browser tab, is using the refresh token. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

/**
 * - `cancelled`: the user closed the prompt.
 * - `failed`: too many wrong attempts, or the system interrupted the prompt.
 * - `unavailable`: the device has no screen lock that the app can use.
 */
export type UnlockResult = 'unlocked' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceUnlock {
  /** Shows the system's face, fingerprint or passcode prompt. It never rejects. */
  authenticate(): Promise<UnlockResult>;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  /** The size in bytes, or null when the file's provider does not report it. */
  size: number | null;
  /** An address that `Image` can display. */
  uri: string;
  /** The file as an XMLHttpRequest body: a Blob in the browser, and a reference that is streamed natively on a phone. */
  body: Blob | { uri: string };
}

export type FileKind = 'csv' | 'xlsx' | 'pdf' | 'image';

export interface FilePicker {
  /** Resolves to null when the user cancels. Without `kinds`, any file can be picked. */
  pickFile(kinds?: readonly FileKind[]): Promise<PickedFile | null>;
}

export interface ImagePicker {
  /** Opens the photo gallery. Resolves to null when the user cancels. */
  pickImage(): Promise<PickedFile | null>;
}

/** Names a file in the DurableFileStore. It is plain data, so it can be stored with a draft. */
export interface StoredFile extends Pick<PickedFile, 'name' | 'mimeType' | 'size'> {
  id: string;
}

/** Keeps files across restarts, which a picked file's temporary URI does not survive. */
export interface DurableFileStore {
  saveFile(storedFile: StoredFile, source: PickedFile): Promise<void>;
  /** Rejects when the file is gone. */
  loadFile(storedFile: StoredFile): Promise<PickedFile>;
  deleteFile(storedFile: StoredFile): Promise<void>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: Blob;
}

export interface FileExporter {
  /** Opens the share sheet on a phone and starts a download in the browser. Dismissing the sheet is not an error. */
  exportFile(file: ExportedFile): Promise<void>;
}

export interface ReceiptReader {
  /** Recognizes the image on the device. It never rejects: a failed read resolves to blank fields. */
  readReceipt(image: PickedFile, hints?: ReceiptHints): Promise<ReceiptFields>;
}

/**
 * - `cancelled`: the user closed the camera.
 * - `galleryRequested`: the user chose to pick an existing image.
 * - `denied`: the user refused the permission, and can be asked again.
 * - `blocked`: only the system's or the browser's settings can grant the permission.
 * - `unavailable`: there is no camera, or it failed.
 */
export type CaptureResult =
  | { status: 'captured'; image: PickedFile }
  | { status: 'cancelled' | 'galleryRequested' | 'denied' | 'blocked' | 'unavailable' };

export interface CaptureViewProps {
  /** Called once. The caller then unmounts the view, which releases the camera. */
  onFinish: (result: CaptureResult) => void;
}

export interface ReceiptCamera {
  /** Asks for the permission when mounted, and covers the screen with a viewfinder. */
  CaptureView: ComponentType<CaptureViewProps>;
  /** Opens the settings that can unblock the camera. A browser's cannot be opened by a page. */
  openSettings?: () => void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails. */
  onClose(): void;
}

export interface SocketConnector {
  /** `url` has the form of an API request's. The result closes the socket, after which no listener is called. */
  openSocket(url: string, protocols: string[], listeners: SocketListeners): () => void;
}

/** What an entry point hands to the app. */
export interface Services {
  tokenStore: TokenStore;
  /** Null in a browser, which has no app lock. */
  deviceUnlock: DeviceUnlock | null;
  socketConnector: SocketConnector;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  fileExporter: FileExporter;
  fileStore: DurableFileStore;
  receiptCamera: ReceiptCamera;
  receiptReader: ReceiptReader;
  /** Deletes exported files and the copies of picked documents. Absent in a browser, which keeps neither. */
  deleteTemporaryFiles?: () => Promise<void>;
}
