import type { AppError } from '@/domain/AppError';
import type { DocumentQuery, StoredDocument } from '@/domain/database/documentQuery';
import type { QueuedWrite } from '@/domain/sync/queuedWrite';

export interface DocumentObserver {
  /** Called with the server's version of the document, or with null if it does not exist. */
  onChange(storedDocument: StoredDocument | null): void;
  /** Called when the connection is lost. `onChange` is called again when it is back. */
  onDisconnect?(): void;
  onError(error: AppError): void;
}

/** Firestore, with timestamps as numbers. Every result comes from the server, and every failure is an AppError. */
export interface Database {
  getDocument(path: string): Promise<StoredDocument | null>;
  listDocuments(query: DocumentQuery): Promise<StoredDocument[]>;
  countDocuments(query: DocumentQuery): Promise<number>;
  watchDocument(path: string, observer: DocumentObserver): () => void;
  /** Sends one write. Features use the write queue, which calls this. */
  sendWrite(write: QueuedWrite): Promise<void>;
}
