import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import { checkNewBook } from '../../domain/books/list';
import type { Refusal } from '../../domain/refusal';
import { useBooks, useNameAmongBooks } from '../../state/session/device';
import { bookName, withShownNames } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { RadioRow } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from '../shared/useRefusalText';
import type { PlanInHand } from './usePlan';

interface Props {
  plan: PlanInHand;
  openName: string;
  onClose: () => void;
}

function DestinationSheet({ plan, openName, onClose }: Props) {
  const books = withShownNames(appI18n, useBooks());
  const refusalText = useRefusalText();
  const chosen = plan.newBook?.name ?? null;
  const [name, setName] = useState(chosen);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  function change(next: string | null) {
    setName(next);
    setRefusal(null);
  }
  function save() {
    const checked =
      name !== null &&
      checkNewBook(books, { id: plan.importing.id, name, currency: plan.currency });
    if (checked && !checked.ok) return setRefusal(checked.refusal);
    plan.setBookName(name);
    onClose();
  }
  return (
    <Sheet
      title={t`Which book?`}
      dirty={!!name && name !== chosen}
      onClose={onClose}
      footer={<Button label={t`Done`} testID="done" onPress={save} />}
    >
      <Paper role="radiogroup" aria-label={t`Which book?`}>
        <RadioRow
          title={openName}
          subtitle={t`Adds to what is there`}
          checked={name === null}
          testID="import-to-open"
          onChange={() => change(null)}
        />
        <RadioRow
          title={t`A new book`}
          subtitle={t`With its own players and balances`}
          checked={name !== null}
          testID="import-to-new"
          onChange={() => change(name ?? '')}
        />
      </Paper>
      {name !== null && (
        <TextField
          autoFocus
          label={t`Name of the book`}
          value={name}
          error={refusalText(refusal)}
          testID="book-name"
          onChangeText={change}
          onSubmitEditing={save}
        />
      )}
    </Sheet>
  );
}

/** The row that says which book gets the results. */
export function Destination({ plan }: { plan: PlanInHand }) {
  const [isOpen, setOpen] = useState(false);
  const openName = bookName(appI18n, { name: useNameAmongBooks() ?? null });
  return (
    <>
      <Row
        chevron
        icon={BookOpen}
        title={plan.newBook ? t`Goes into a new book` : t`Goes into this book`}
        subtitle={plan.newBook?.name ?? openName}
        testID="import-destination"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DestinationSheet plan={plan} openName={openName} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
