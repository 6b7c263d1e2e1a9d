import { isDeepStrictEqual } from 'node:util';
import { getRevisionFields } from '../support/revisions.js';

const REVISIONED_COLLECTIONS = ['users', 'lists', 'tasks', 'timeSessions'];

/**
 * A read cache and write buffer over one transaction. Firestore requires every read to precede the
 * first write; buffering lets each mutation read what the previous ones wrote, and stores a
 * document once however often it changed. Callers treat documents as immutable.
 */
export class DocumentBuffer {
  #db;
  #transaction;
  #entriesByPath = new Map();

  constructor(db, transaction) {
    this.#db = db;
    this.#transaction = transaction;
  }

  /** Caches the stored state of a document (undefined if absent) and returns its current state. */
  register(collection, id, stored) {
    const path = `${collection}/${id}`;
    if (!this.#entriesByPath.has(path)) {
      this.#entriesByPath.set(path, { collection, stored, current: stored });
    }
    return this.#entriesByPath.get(path).current;
  }

  #registerSnapshots(snapshots) {
    return snapshots.map((snapshot) =>
      this.register(snapshot.ref.parent.path, snapshot.id, snapshot.data()),
    );
  }

  /** Fetches the uncached documents among `paths` in one request. */
  async preload(paths) {
    const references = [...new Set(paths)]
      .filter((path) => !this.#entriesByPath.has(path))
      .map((path) => this.#db.doc(path));
    if (references.length > 0) {
      this.#registerSnapshots(await this.#transaction.getAll(...references));
    }
  }

  async read(collection, id) {
    const path = `${collection}/${id}`;
    await this.preload([path]);
    return this.#entriesByPath.get(path).current;
  }

  /** Returns the current state of the documents whose stored state matches `query`. */
  async readQuery(query) {
    return this.#registerSnapshots((await this.#transaction.get(query)).docs);
  }

  /** Returns `{stored, current}` for each document of `collection` that was read or written. */
  listEntries(collection) {
    return [...this.#entriesByPath.values()].filter(
      (entry) => entry.collection === collection && entry.current,
    );
  }

  write(collection, document) {
    const path = `${collection}/${document.id}`;
    const stored = this.#entriesByPath.get(path)?.stored;
    this.#entriesByPath.set(path, { collection, stored, current: document });
  }

  /** Adds the changed documents to the transaction. Only cached documents can be read afterwards. */
  flush() {
    for (const [path, entry] of this.#entriesByPath) {
      if (isDeepStrictEqual(entry.current, entry.stored)) continue;
      if (REVISIONED_COLLECTIONS.includes(entry.collection)) {
        entry.current = { ...entry.current, ...getRevisionFields(entry.current) };
      }
      this.#transaction.set(this.#db.doc(path), entry.current);
    }
  }
}
