import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { factLine } from '../../text/lists';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { RuledBox } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { LongPaper } from './LongPaper';
import type { PlanInHand } from './usePlan';
import { causeText, placeText } from './words/notes';

/** Each row that is left out or needs a look, with its place and cause. */
export function Notes({ plan: { notes, currency }, first }: { plan: PlanInHand; first: number }) {
  return (
    <LongPaper items={notes} first={first}>
      {(note, place) => (
        <RuledBox key={place}>
          <Stack accessible gap="xs" testID="import-note">
            <Inline wrap justify="space-between">
              <Text variant="strong">{placeText(note.place)}</Text>
              {note.isLeftOut ? (
                <Tag label={t`Left out`} tone={note.cause === 'summary' ? 'muted' : 'loss'} />
              ) : (
                <Tag label={t`Kept`} tone="caution" />
              )}
            </Inline>
            <Text variant="caption" tone="muted">
              {causeText(note, currency)}
            </Text>
          </Stack>
        </RuledBox>
      )}
    </LongPaper>
  );
}

/** Says above the totals that not all is well, since the list itself is below them. */
export function NotesWarning({ plan }: { plan: PlanInHand }) {
  const [isOpen, setOpen] = useState(false);
  const faults = plan.notes.filter(({ cause }) => cause !== 'summary');
  const leftOut = faults.filter(({ isLeftOut }) => isLeftOut).length;
  const kept = faults.length - leftOut;
  return (
    <>
      <Notice
        kind="caution"
        testID="import-warning"
        message={factLine(
          leftOut > 0 && plural(leftOut, { one: '# left out', other: '# left out' }),
          kept > 0 && plural(kept, { one: '# to check', other: '# to check' }),
        )}
        action={
          <Button
            small
            variant="quiet"
            label={t`Show`}
            style={WITHIN_LINE}
            testID="show-notes"
            onPress={() => setOpen(true)}
          />
        }
      />
      <Sheet visible={isOpen} title={t`Rows to check`} onClose={() => setOpen(false)}>
        <Notes plan={plan} first={30} />
      </Sheet>
    </>
  );
}

const WITHIN_LINE = { marginVertical: -12, marginRight: -8 };
