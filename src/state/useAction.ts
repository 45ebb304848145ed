import { useCallback, useRef, useState } from 'react';

import type { DeviceContext } from '../actions/context';
import { StorageError } from '../db/storageError';
import type { Refusal } from '../domain/refusal';
import { refuse, type Result } from '../domain/result';
import { newId } from '../platform/ids';
import { useActionContext } from './session/book';

export interface StorageFailure {
  code: 'storage';
  kind: StorageError['kind'];
}

/** Why an action did not happen: the rules said no, or the write failed and changed nothing. */
export type Failure = Refusal | StorageFailure;

/** Most actions finish sooner, and then cost no render for a spinner that nobody would see. */
const BUSY_AFTER_MS = 250;

/**
 * Runs an action for a screen. `run` resolves once the write is durable and never rejects. It gives
 * undefined for a second tap while the first is still running, so a screen moves on only once.
 */
export function useAction<Input, Output, Refused = Refusal>(
  action: (context: DeviceContext, input: Input) => Promise<Result<Output, Refused>>,
) {
  const context = useActionContext();
  const running = useRef(new Set<string>());
  const [failure, setFailure] = useState<Refused | StorageFailure | null>(null);
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (input: Input): Promise<Result<Output, Refused | StorageFailure> | undefined> => {
      const key = JSON.stringify(input);
      if (running.current.has(key)) return undefined;
      running.current.add(key);
      const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
      const acting = context.shelf.keepOpen(() => action(context, input));
      const result = await acting.catch((error: unknown) => {
        if (error instanceof StorageError) return refuse({ code: 'storage', kind: error.kind });
        console.error(error);
        return refuse({ code: 'storage', kind: 'failed' });
      });
      clearTimeout(slow);
      running.current.delete(key);
      setBusy(false);
      setFailure(result.ok ? null : result.refusal);
      return result;
    },
    [action, context],
  );
  const clearFailure = useCallback(() => setFailure(null), []);

  return { run, busy, failure, clearFailure };
}

/** The id of the record that a form will write, fixed when it opens, and a way to start another. */
export function useFormId(): [id: string, renew: () => void] {
  const [id, setId] = useState(newId);
  return [id, useCallback(() => setId(newId()), [])];
}
