import * as v from 'valibot';

import { DeviceSchema, NEW_DEVICE, type Device } from '../domain/books/device';
import { parseStored } from './columns';
import { connect, type Connection } from './connection';
import { PRAGMAS } from './database';
import { DEVICE_FILE } from './fileNames';
import type { Files } from './files';
import { createQueue } from './queue';
import { StorageError, toStorageError } from './storageError';
import { literal } from './watermelon/adapter';

const VERSION = 1;
const CREATE = 'create table if not exists device (id integer primary key, version, record)';

type Edit = (device: Device) => Partial<Device>;

async function read(connection: Connection): Promise<Device> {
  const [row] = await connection.all('select version, record from device', []);
  if (!row) return NEW_DEVICE;
  if (Number(row.version) > VERSION) {
    throw new StorageError('newer', `The device database is version ${row.version}`);
  }
  const parsed = v.safeParse(DeviceSchema, parseStored(String(row.record)));
  if (!parsed.success) throw new StorageError('damaged', parsed.issues[0].message);
  return parsed.output;
}

/** The device database is one record, which is held in memory and written whole. */
export function createDeviceDb(files: Files) {
  const inTurn = createQueue();
  const listeners = new Set<() => void>();
  let connection: Connection | undefined;
  let device = NEW_DEVICE;
  let stored = device;

  async function load() {
    const opened = connect(await files.openDriver(DEVICE_FILE));
    try {
      await opened.exec(`${PRAGMAS}${files.pragmas}; ${CREATE}`);
      stored = await read(opened);
    } catch (error) {
      await opened.close().catch(() => undefined);
      throw error;
    }
    connection = opened;
    hold(stored);
  }

  function hold(next: Device) {
    device = next;
    for (const listener of listeners) listener();
  }

  async function store(next: Device) {
    const json = JSON.stringify(next);
    if (json === JSON.stringify(stored)) return;
    if (!connection) throw new StorageError('unavailable', 'The device database is not open');
    // A failing disk may keep the write, so the next one must not be skipped.
    stored = NEW_DEVICE;
    await connection.transaction(`replace into device values (1, ${VERSION}, ${literal(json)})`);
    stored = next;
  }

  /** A field whose value stays keeps its identity too, so that no screen is drawn again for it. */
  function edited(edit: Edit): Device {
    const changes = Object.entries(edit(device)).flatMap(([name, value]) => {
      const field = name as keyof Device;
      if (JSON.stringify(value) === JSON.stringify(device[field])) return [];
      const parsed = v.safeParse(DeviceSchema.entries[field], value);
      if (!parsed.success) throw new StorageError('invalid', parsed.issues[0].message);
      return [[field, parsed.output]];
    });
    return { ...device, ...Object.fromEntries(changes) };
  }

  return {
    /** A damaged file is set aside unasked: the books' own files can rebuild the list. */
    open: () =>
      inTurn(async () => {
        if (connection) return;
        await load().catch(async (error: unknown) => {
          if (toStorageError(error).kind !== 'damaged') throw error;
          await files.setAside(DEVICE_FILE);
          await load();
        });
      }),
    get: () => device,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** One commit. If it fails, nothing has changed. */
    change: (edit: Edit) =>
      inTurn(async () => {
        const next = edited(edit);
        await store(next);
        hold(next);
      }),
    /** For what must hold even on a full disk. The next commit that succeeds stores it. */
    note: (edit: Edit) =>
      inTurn(async () => {
        const next = edited(edit);
        await store(next).catch(() => undefined);
        hold(next);
      }),
    /** A phone's write-ahead log keeps earlier records, with the names and dues of deleted books. */
    emptyLog: () => inTurn(async () => connection?.exec('pragma wal_checkpoint(truncate)')),
    close: () =>
      inTurn(async () => {
        await connection?.close();
        connection = undefined;
      }),
  };
}

export type DeviceDb = ReturnType<typeof createDeviceDb>;
