import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { createBook, renameBook } from '../../actions/books';
import type { ListedBook } from '../../domain/books/device';
import { checkRoom } from '../../domain/books/list';
import { DEFAULT_SETTINGS } from '../../domain/records/settings';
import { useAction, useFormId } from '../../state/useAction';
import { bookName } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { CurrencyField } from '../shared/CurrencyField';
import { useRefusalText } from '../shared/useRefusalText';

const NOBODY = 'nobody';

export function NewBookSheet({ books, onClose }: { books: ListedBook[]; onClose: () => void }) {
  const [id] = useFormId();
  const [form, setForm] = useState({
    name: '',
    currency: DEFAULT_SETTINGS.currency,
    from: NOBODY,
    firstName: '',
  });
  const creating = useAction(createBook);
  const naming = useAction(renameBook);
  const describe = useRefusalText();
  const { name, currency, from, firstName } = form;
  // From now on its name heads every message, so this is the time to give it one.
  const [unnamed] = useState(books.length === 1 && books.find((book) => book.name === null));
  const sources = books.filter(({ summary }) => summary.players > 0);

  const failure = checkRoom(books) ?? creating.failure;
  const error = describe(failure);
  const isNameAtFault = /^(name|bookName)/.test(failure?.code ?? '');
  const isCurrencyAtFault = failure?.code === 'currencyUnreadable';

  const edit = (field: keyof typeof form) => (value: string) => {
    setForm((last) => ({ ...last, [field]: value }));
    creating.clearFailure();
    naming.clearFailure();
  };
  async function submit() {
    if (unnamed && firstName.trim() && !(await naming.run({ id: unnamed.id, name: firstName }))?.ok)
      return;
    await creating.run({ id, name, currency, playersFromId: from === NOBODY ? null : from });
  }

  return (
    <Sheet
      title={t`New book`}
      dirty={name.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          <Notice message={isNameAtFault || isCurrencyAtFault ? null : error} />
          <Button label={t`Create book`} busy={creating.busy} testID="confirm" onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        label={t`Name`}
        placeholder={t`Club, Family, Goa trip`}
        autoCapitalize="words"
        value={name}
        error={isNameAtFault ? error : null}
        testID="book-name"
        onChangeText={edit('name')}
      />
      <CurrencyField
        label={t`Currency symbol`}
        value={currency}
        error={isCurrencyAtFault ? error : null}
        onChangeText={edit('currency')}
      />
      {sources.length > 0 && (
        <Chips
          showLabel
          label={t`Copy players, without their balances`}
          options={[
            { value: NOBODY, label: t`Nobody` },
            ...sources.map((book) => ({
              value: book.id,
              label: t`From ${{ book: bookName(appI18n, book) }}`,
            })),
          ]}
          value={from}
          testIDPrefix="players-from"
          onChange={edit('from')}
        />
      )}
      {unnamed && (
        <TextField
          label={t`Name for the book you have now (optional)`}
          placeholder={bookName(appI18n, unnamed)}
          autoCapitalize="words"
          value={firstName}
          error={describe(naming.failure)}
          testID="first-book-name"
          onChangeText={edit('firstName')}
        />
      )}
    </Sheet>
  );
}
