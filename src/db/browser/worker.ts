import { StorageError } from '../storageError';
import { forgetMessage, noteTraffic } from './garbage';

type Listener = (event: { data: unknown }) => void;

declare global {
  interface Window {
    /** The one that index.html starts. It resolves once SQLite has loaded, or failed to. */
    earlyWorker?: Promise<Worker | undefined>;
  }
}

const NOT_LOADED = 'SQLite’s worker did not load';
/** The second is how SQLite's own loader reports WebAssembly that it could not fetch or compile. */
const LOAD_FAILURE = new RegExp(`${NOT_LOADED}|Aborted\\(`);

/**
 * All that expo-sqlite uses of a Worker. It makes one for the life of the page and never listens
 * for its failure, so a script that does not load would leave every call waiting for ever.
 */
function restartable(BrowserWorker: typeof Worker, started?: Worker) {
  return class {
    private worker: Worker | undefined;
    private listener: Listener = () => undefined;
    private readonly url: string | URL;

    constructor(url: string | URL) {
      this.url = url;
    }

    addEventListener(_type: 'message', listener: Listener) {
      this.listener = listener;
    }

    postMessage(call: { id: number; data: { source?: string } }) {
      noteTraffic(call.data.source?.length ?? 0);
      (this.worker ??= this.start(call.id)).postMessage(call);
    }

    /** Only the first call can meet the failure, as the others wait for the database that it opens. */
    private start(id: number): Worker {
      const worker = started ?? new BrowserWorker(this.url);
      started = undefined;
      worker.onerror = (event) => {
        event.preventDefault();
        worker.terminate();
        this.worker = undefined;
        this.listener({ data: { id, error: NOT_LOADED } });
      };
      worker.addEventListener('message', () => (worker.onerror = null), { once: true });
      worker.addEventListener('message', this.listener);
      worker.addEventListener('message', forgetMessage);
      return worker;
    }
  };
}

/** Opens a database so that SQLite's failure to load is an error, and the next call tries again. */
export async function guardingLoad<T>(open: () => Promise<T>): Promise<T> {
  const started = await window.earlyWorker;
  const BrowserWorker = globalThis.Worker;
  globalThis.Worker = restartable(BrowserWorker, started) as unknown as typeof Worker;
  try {
    return await open();
  } catch (cause) {
    throw LOAD_FAILURE.test(String(cause))
      ? new StorageError('failed', String(cause), cause)
      : cause;
  } finally {
    globalThis.Worker = BrowserWorker;
  }
}
