import { t } from '@lingui/core/macro';
import { useRef, useState, type ComponentRef } from 'react';

import type { Previewable } from '../../../actions/context';
import { preview } from '../../../actions/preview';
import type { LedgerRecord } from '../../../domain/ledger/postings';
import { accept, type Result } from '../../../domain/result';
import { useAction, useFormId, type Failure } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';
import type { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useRefusalText } from '../../shared/useRefusalText';
import { ChangeSheet } from './ChangeSheet';

type Field = 'amount' | 'reason' | 'day' | 'none';

/** Any other refusal is about the amount. */
const FIELDS_AT_FAULT: Partial<Record<Failure['code'], Field>> = {
  reasonBlank: 'reason',
  noteTooLong: 'reason',
  dateUnreadable: 'day',
  dateInFuture: 'day',
  storage: 'none',
  notFound: 'none',
  samePartyTwice: 'none',
  sharerCount: 'none',
  sharesDoNotAddUp: 'none',
};

const fieldAtFault = ({ code }: Failure) => FIELDS_AT_FAULT[code] ?? 'amount';

interface Options<Input> {
  action: Previewable<Input>;
  /** The record that is being edited. */
  old: LedgerRecord | undefined;
  /** What the toast says of a new record. */
  recorded: (input: Input) => string;
  onSaved: () => void;
}

/**
 * What the forms of all ledger records share. An edit that would move money is saved only from its
 * preview: render `changeSheet`, and `notice` beside the button.
 */
export function useEntryForm<Input>({ action, old, recorded, onSaved }: Options<Input>) {
  const [newId] = useFormId();
  const [previewed, setPreviewed] = useState<Input | null>(null);
  const amountRef = useRef<ComponentRef<typeof TextField>>(null);
  const reasonRef = useRef<ComponentRef<typeof TextField>>(null);
  const describe = useRefusalText();
  const { run, busy, failure, clearFailure } = useAction(
    async (context, typed: Result<Input>): Promise<Result<'movesMoney' | void>> => {
      if (!typed.ok) return typed;
      if (old) {
        const foreseen = await preview(context, action, typed.value);
        if (!foreseen.ok) return foreseen;
        const { balances, fund } = foreseen.value;
        if (balances.length > 0 || fund.before !== fund.after) return accept('movesMoney');
      }
      return action(context, typed.value);
    },
  );
  const errorOf = (field: Field) =>
    describe(failure && fieldAtFault(failure) === field ? failure : null);

  function finish(input: Input) {
    onSaved();
    showToast(old ? t`Change saved` : recorded(input));
  }

  return {
    id: old?.record.id ?? newId,
    amountRef,
    reasonRef,
    busy,
    failure,
    errorOf,

    async submit(typed: Result<Input>) {
      const saved = await run(typed);
      if (saved?.ok === false) {
        // Focus brings a field's error into view.
        const field = fieldAtFault(saved.refusal);
        if (field === 'amount') amountRef.current?.focus();
        if (field === 'reason') reasonRef.current?.focus();
      } else if (saved && typed.ok) {
        if (saved.value === 'movesMoney') setPreviewed(typed.value);
        else finish(typed.value);
      }
    },

    /** Wraps a field's setter. A refusal is about what was submitted, so any change withdraws it. */
    edit:
      <T,>(set: (value: T) => void) =>
      (value: T) => {
        set(value);
        clearFailure();
      },

    // A date field shows its own error, but may be out of view.
    notice: errorOf('day') ? (
      <Notice testID="date-error" message={t`Correct the date.`} />
    ) : (
      <Notice message={errorOf('none')} />
    ),

    changeSheet: old && previewed !== null && (
      <ChangeSheet
        change="edit"
        old={old}
        action={action}
        input={previewed}
        onDone={() => {
          setPreviewed(null);
          finish(previewed);
        }}
        onClose={() => setPreviewed(null)}
      />
    ),
  };
}
