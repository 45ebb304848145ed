import { t } from '@lingui/core/macro';

import { quoted } from '../../domain/sheets/desk';
import type { Reading, Role } from '../../domain/sheets/reading';
import type { SheetInHand } from '../../state/sheets/useSheet';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { PickRows } from './PickRows';
import { Questions } from './Questions';
import { roleNames } from './words/names';
import { placeText } from './words/notes';

const OF_SPLITWISE: Role[] = ['net', 'date', 'title', 'category', 'cost', 'currency', 'ignore'];

interface Props {
  reading: Reading;
  currency: string;
  sheet: SheetInHand;
  onClose: () => void;
}

/** Every guess that was made, each open to change. */
export function ReadingSheet({ reading, onClose, ...asking }: Props) {
  const rows = reading.columns.map(({ key, at, heading, role }) => ({
    key,
    title: quoted(heading) || t`No heading`,
    subtitle: placeText({ column: at }),
    value: role,
  }));
  return (
    <Sheet
      title={t`How it was read`}
      onClose={onClose}
      footer={<Button label={t`Done`} testID="done" onPress={onClose} />}
    >
      <Questions
        {...asking}
        guesses={reading.guesses.filter(({ options }) => options.length > 1)}
      />
      {rows.length > 0 && (
        <Section title={t`Columns`}>
          <PickRows
            rows={rows}
            names={roleNames()}
            options={reading.layout === 'splitwise' ? OF_SPLITWISE : undefined}
            testID="import-column"
            onPick={(key, role) => asking.sheet.choose({ roles: { [key]: role } })}
          />
        </Section>
      )}
    </Sheet>
  );
}
