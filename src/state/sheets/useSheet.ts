import { useEffect, useRef, useState } from 'react';

import { openSheets, readNextSheet, readSheet } from '../../actions/sheets/read';
import { dayOf } from '../../domain/days';
import { accept, refuse, type Result } from '../../domain/result';
import type { Request } from '../../domain/sheets/desk';
import { SHEET_LIMITS, type Grid, type SheetRefusal } from '../../domain/sheets/grid';
import type { Choices, Reading } from '../../domain/sheets/reading';
import { now } from '../../platform/clock';
import { pickFile } from '../../platform/pickFile';
import { giveTurn, TURN_EVERY_MS } from '../../platform/turn';
import { turnEvery } from '../backup/running';

/** A file that is open, and what one of its sheets gave with these choices. */
interface Opened {
  /** Counts the files that were opened. */
  serial: number;
  grids: Grid[];
  sheet: number;
  choices: Choices;
  read: Result<Reading, SheetRefusal>;
}

type Work = (request: Request) => Promise<Result<Omit<Opened, 'choices'>, SheetRefusal>>;

const STEPS_OF_BAR = 10;

let filesOpened = 0;

const opening =
  (source: Uint8Array | string): Work =>
  async (request) => {
    const grids = await openSheets(source);
    return grids.ok
      ? accept({
          serial: ++filesOpened,
          grids: grids.value,
          ...(await readNextSheet(grids.value, 0, request)),
        })
      : grids;
  };

/** Holds the sheet that is being looked at, and reads it again whenever a guess is changed. */
export function useSheet() {
  const [opened, setOpened] = useState<Opened | null>(null);
  const [refusal, setRefusal] = useState<SheetRefusal | null>(null);
  /** How far reading has come. Null while none goes on. */
  const [fraction, setFraction] = useState<number | null>(null);
  const wanted = useRef<Choices | null>(null);
  useEffect(() => () => void (wanted.current = null), []);

  async function run(work: Work, choices: Choices = {}) {
    wanted.current = choices;
    setFraction(0);
    // The libraries parse a file in one go, so the bar is drawn first.
    await giveTurn();
    const takeTurns = turnEvery(TURN_EVERY_MS);
    function progress(done: number) {
      if (wanted.current !== choices) throw new Error('Nobody waits for this reading any more');
      const turn = takeTurns();
      if (turn) setFraction(Math.floor(done * STEPS_OF_BAR) / STEPS_OF_BAR);
      return turn;
    }
    const result = await work({ choices, today: dayOf(now()), progress }).catch((error: unknown) =>
      refuse({ code: 'fileFailed', cause: String(error) }),
    );
    if (wanted.current !== choices) return;
    setFraction(null);
    setOpened(result.ok ? { ...result.value, choices } : null);
    setRefusal(result.ok ? null : result.refusal);
  }

  const read = ({ serial, grids }: Opened, sheet: number, choices?: Choices) =>
    run(
      async (request) =>
        accept({ serial, grids, sheet, read: await readSheet(grids[sheet]!, request) }),
      choices,
    );

  return {
    opened,
    fraction,
    refusal: opened && !opened.read.ok ? opened.read.refusal : refusal,
    pick: () =>
      pickFile(SHEET_LIMITS.bytes).then(
        (file) =>
          file &&
          run(
            file === 'tooLarge'
              ? async () => refuse({ code: 'pastLimit', limit: 'bytes' })
              : opening(file),
          ),
        (error: unknown) => run(() => Promise.reject(error)),
      ),
    paste: (cells: string) => run(opening(cells)),
    turnTo: (sheet: number) => opened && read(opened, sheet),
    choose({ roles, uses, ...answers }: Choices) {
      const before = wanted.current ?? {};
      const lists = { roles: { ...before.roles, ...roles }, uses: { ...before.uses, ...uses } };
      if (opened) void read(opened, opened.sheet, { ...before, ...answers, ...lists });
    },
    close() {
      setOpened(null);
      setRefusal(null);
    },
  };
}

export type SheetInHand = ReturnType<typeof useSheet>;
