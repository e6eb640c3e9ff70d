import { AppError } from '@/domain/AppError';
import {
  evaluateQuery,
  splitDocumentPath,
  type DocumentQuery,
  type StoredDocument,
} from '@/domain/database/documentQuery';
import { applyWrite, type QueuedWrite } from '@/domain/sync/queuedWrite';
import type { Database, DocumentObserver } from '@/services/database/Database';

import { isQueryIndexed, unindexedQueries } from './firestoreIndexes';

/** A Database in memory, for screen tests. It has no security rules; tests/rules covers those. */
export class MemoryDatabase implements Database {
  /** Runs before each request. It may wait, for a slow server, or throw, for a failing one. */
  beforeRequest: (path: string) => Promise<void> | void = () => undefined;
  private readonly documents = new Map<string, StoredDocument>();
  private readonly observers = new Set<{ path: string; observer: DocumentObserver }>();
  private isReachable = true;

  /** Returns the server's version of a document. */
  get(path: string): StoredDocument | null {
    return this.documents.get(path) ?? null;
  }

  /** Returns the server's documents of a collection. */
  list(collectionPath: string): StoredDocument[] {
    return [...this.documents]
      .filter(([path]) => splitDocumentPath(path).collectionPath === collectionPath)
      .map(([, storedDocument]) => storedDocument);
  }

  /** Replaces or, with null, deletes a document, as the server or another device would. */
  set(path: string, data: object | null): void {
    if (data) this.documents.set(path, { ...data, id: splitDocumentPath(path).id });
    else this.documents.delete(path);
    this.observers.forEach((entry) => entry.path === path && this.notifyObserver(entry));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.observers.forEach((entry) => this.notifyObserver(entry));
  }

  async getDocument(path: string) {
    await this.connect(path);
    return this.get(path);
  }

  async listDocuments(query: DocumentQuery) {
    if (!isQueryIndexed(query)) unindexedQueries.push(query);
    await this.connect(query.collectionPath);
    return evaluateQuery(this.list(query.collectionPath), query);
  }

  async countDocuments(query: DocumentQuery) {
    return (await this.listDocuments(query)).length;
  }

  watchDocument(path: string, observer: DocumentObserver) {
    const entry = { path, observer };
    this.observers.add(entry);
    this.notifyObserver(entry);
    return () => void this.observers.delete(entry);
  }

  async sendWrite(write: QueuedWrite) {
    await this.connect(write.path);
    this.set(write.path, applyWrite(this.get(write.path), write));
  }

  private notifyObserver({ path, observer }: { path: string; observer: DocumentObserver }): void {
    if (this.isReachable) observer.onChange(this.get(path));
    else observer.onDisconnect?.();
  }

  private async connect(path: string): Promise<void> {
    if (!this.isReachable) throw new AppError('offline', `The server is unreachable for ${path}.`);
    await this.beforeRequest(path);
  }
}
