import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createDisk, DOCUMENT_DIRECTORY } from '../standIns/disk';

const STORE_NAME = 'files';
const DATABASE_KEY = 'database';
const SAVE_DELAY_MS = 300;

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openIndexedDb(): Promise<IDBDatabase> {
  const request = indexedDB.open('nameplate');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForResult(request);
}

async function readEntries(store: IDBObjectStore): Promise<Map<string, Uint8Array>> {
  const [keys, values] = await Promise.all([
    waitForResult(store.getAllKeys()),
    waitForResult(store.getAll()),
  ]);
  return new Map(keys.map((key, index) => [String(key), values[index]]));
}

/**
 * Loads the database and the document directory from IndexedDB. Changes are saved after a delay
 * or when the page unloads, so a commit never waits for them.
 */
export async function openStorage({ shouldErase }: { shouldErase: boolean }) {
  const [sqlJs, indexedDb] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    openIndexedDb(),
  ]);
  const openStore = () => indexedDb.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  if (shouldErase) {
    localStorage.clear();
    await waitForResult(openStore().clear());
  }

  const entries = await readEntries(openStore());
  const database = new sqlJs.Database(entries.get(DATABASE_KEY));
  entries.delete(DATABASE_KEY);
  const disk = createDisk();
  entries.forEach((bytes, path) => disk.writeFileWithParents(path, bytes));

  const changedKeys = new Set<string>();
  let lastSave = Promise.resolve();

  function flushChanges(): Promise<void> {
    if (changedKeys.size > 0) {
      const store = openStore();
      for (const key of changedKeys) {
        if (key === DATABASE_KEY) {
          store.put(database.export(), key);
        } else if (disk.hasFile(key)) {
          store.put(disk.readFile(key), key);
        } else {
          store.delete(key);
        }
      }
      changedKeys.clear();
      lastSave = new Promise((resolve, reject) => {
        store.transaction.oncomplete = () => resolve();
        store.transaction.onabort = () => reject(store.transaction.error);
      });
      store.transaction.commit();
    }
    return lastSave;
  }

  function markChanged(key: string): void {
    if (changedKeys.size === 0) {
      setTimeout(flushChanges, SAVE_DELAY_MS);
    }
    changedKeys.add(key);
  }

  disk.subscribeToChanges(path => {
    if (path.startsWith(DOCUMENT_DIRECTORY)) {
      markChanged(path);
    }
  });
  window.addEventListener('beforeunload', () => {
    flushChanges();
  });

  return { database, disk, flushChanges, markDatabaseChanged: () => markChanged(DATABASE_KEY) };
}

export type PreviewStorage = Awaited<ReturnType<typeof openStorage>>;
