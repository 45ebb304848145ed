import { t } from '@lingui/core/macro';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import type { Guess, Reading } from '../../domain/sheets/reading';
import { useImportResults } from '../../state/sheets/useImportResults';
import type { SheetInHand } from '../../state/sheets/useSheet';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/Choice';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useRefusalText } from '../shared/useRefusalText';
import { Categories } from './Categories';
import { Checks } from './Checks';
import { Destination } from './Destination';
import { Notes, NotesWarning } from './Notes';
import { People } from './People';
import { Questions } from './Questions';
import { ReadingSheet } from './ReadingSheet';
import { ReadingBar, SheetTabs } from './SheetTabs';
import { Summary } from './Summary';
import { usePlan, type Standing } from './usePlan';
import { layoutName } from './words/names';

interface Props {
  sheet: SheetInHand;
  reading: Reading;
  standing: Standing;
  onImported: () => void;
}

/** No total depends on these, so they are asked below the totals. */
const isOfDates = ({ name }: Guess) => name === 'order' || name === 'swapped' || name === 'year';

export function Preview({ sheet, reading, standing, onImported }: Props) {
  const plan = usePlan(reading, standing);
  const { importing, currency } = plan;
  const add = useImportResults(importing, plan.newBook);
  const refusalText = useRefusalText();
  const [open, setOpen] = useState<'guesses' | 'doubts' | null>(null);
  const close = () => setOpen(null);

  const answered = Object.keys(sheet.opened?.choices ?? {});
  const guard = useLeaveGuard(plan.hasWork || answered.length > 0);
  const doubts = reading.guesses.filter(({ inDoubt }) => inDoubt);
  const ask = (guesses: Guess[]) => (
    <Questions guesses={guesses} currency={currency} sheet={sheet} />
  );

  async function confirm() {
    const mustAsk = !open && doubts.some(({ name }) => !answered.includes(name));
    setOpen(mustAsk ? 'doubts' : null);
    if (!mustAsk && (await add.run(importing.id))?.ok) onImported();
  }
  const button = (
    <Button
      label={t({ message: 'Import', context: 'button' })}
      busy={sheet.fraction !== null}
      disabled={plan.items.length === 0}
      testID="confirm"
      onPress={confirm}
    />
  );

  return (
    <Screen
      title={t`Import results`}
      subtitle={reading.layout ? layoutName(reading.layout) : undefined}
      testID="import-preview"
      actions={
        <IconButton
          icon={FolderOpen}
          label={t`Choose another file`}
          testID="import-file"
          onPress={sheet.pick}
        />
      }
      footer={
        <>
          <Notice message={refusalText(add.failure)} />
          <ReadingBar sheet={sheet} />
          <Segmented
            label={t`Has the money been paid?`}
            options={[
              { value: true, label: t`Already paid`, testID: 'import-paid' },
              { value: false, label: t`Still to be paid`, testID: 'import-unpaid' },
            ]}
            value={importing.alreadyPaid}
            onChange={plan.setAlreadyPaid}
          />
          {open !== 'doubts' && button}
        </>
      }
    >
      <Stack>
        <SheetTabs sheet={sheet} />
        <Summary plan={plan} />
        {!reading.layout && (
          <Notice
            message={t`These columns give no results. Under “How it was read”, mark the dates or the names, and the amounts.`}
          />
        )}
        {!open && ask(doubts.filter((guess) => !isOfDates(guess)))}
        <NotesWarning plan={plan} />
        <People plan={plan} />
        {!open && ask(doubts.filter(isOfDates))}
        <Checks plan={plan} />
      </Stack>
      <Categories
        categories={reading.categories}
        alreadyPaid={importing.alreadyPaid}
        sheet={sheet}
      />
      <Paper>
        {reading.guesses.length + reading.columns.length > 0 && (
          <Row
            chevron
            icon={SlidersHorizontal}
            title={t`How it was read`}
            subtitle={t`Change a column, the sign or the dates`}
            testID="import-guesses"
            onPress={() => setOpen('guesses')}
          />
        )}
        <Destination plan={plan} />
      </Paper>
      {plan.notes.length > 0 && (
        <Section title={t`Rows to check`}>
          <Notes plan={plan} first={5} />
        </Section>
      )}

      {open === 'guesses' && (
        <ReadingSheet reading={reading} currency={currency} sheet={sheet} onClose={close} />
      )}
      <Sheet
        visible={open === 'doubts'}
        title={t`Is this right?`}
        subtitle={t`The sheet can be read in more than one way.`}
        footer={button}
        onClose={close}
      >
        {ask(doubts)}
        <Summary plan={plan} />
      </Sheet>
      {guard.dialog}
    </Screen>
  );
}
