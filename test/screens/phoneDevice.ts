import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { IN_MEMORY } from '../../src/db/fileNames';
import { openTestDriver } from '../database';
import * as crypto from '../setup/expo-crypto';
import * as documentPicker from '../setup/expo-document-picker';
import * as fileSystem from '../setup/expo-file-system';
import * as sharing from '../setup/expo-sharing';
import { ACTION_MODULES } from './coverage';
import { type Probe, seededBytes } from './probe';

const DATABASES = join(fileSystem.ROOT, 'files', 'SQLite');

/** Real SQLite, which answers only when the probe lets it. */
function heldDriver(probe: Probe, file: string) {
  const driver = openTestDriver(file === IN_MEMORY ? file : join(DATABASES, file));
  const inTurn = () => new Promise(probe.holdAnswer);
  probe.note({ kind: 'opened', file });
  return {
    all: (sql, params) => inTurn().then(() => driver.all(sql, params)),
    async exec(script) {
      await inTurn();
      await driver.exec(script);
      probe.note({ kind: 'executed', file, script });
    },
    close: driver.close,
  };
}

/** Replaces the native modules for whatever is loaded from now on, and watches the actions. */
export function standInForDevice(probe: Probe, seed: number) {
  fileSystem.resetDisk();
  const modules = {
    'expo-crypto': { ...crypto, getRandomValues: seededBytes(seed) },
    'expo-document-picker': documentPicker,
    'expo-file-system': fileSystem,
    'expo-sharing': sharing,
    'expo-sqlite': { defaultDatabaseDirectory: DATABASES },
    'react-native-view-shot': { captureRef: async () => btoa('a picture') },
    '../../src/db/expoDriver': { openExpoDriver: async (file) => heldDriver(probe, file) },
  };
  for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);
  for (const { file, actions } of ACTION_MODULES) {
    jest.doMock(file, () => probe.watchActions(jest.requireActual(file), actions));
  }

  let backup;
  return {
    /** Closes the share sheet, and picks the last backup that went through it. */
    answerSheets() {
      const { file, close } = sharing.shareSheet.open ?? {};
      if (file?.name.endsWith('.zip')) backup = { name: file.name, bytes: readFileSync(file.path) };
      close?.();
      documentPicker.picker.choose?.(backup);
    },
  };
}
