import { plural, t } from '@lingui/core/macro';

import type { Category } from '../../domain/sheets/reading';
import type { SheetInHand } from '../../state/sheets/useSheet';
import { Section } from '../../ui/Section';
import { PickRows } from './PickRows';
import { categoryUseNames } from './words/names';

interface Props {
  categories: readonly Category[];
  alreadyPaid: boolean;
  sheet: SheetInHand;
}

/** What each of Splitwise's categories becomes. */
export function Categories({ categories, alreadyPaid, sheet }: Props) {
  if (categories.length === 0) return null;
  const rows = categories.map(({ key, name, rows: count, use }) => ({
    key,
    title: name || t`No category`,
    subtitle: plural(count, { one: '# row', other: '# rows' }),
    value: use,
  }));
  return (
    <Section
      title={t`Categories`}
      hint={
        alreadyPaid ? t`As all is already paid, payments and expenses are left out.` : undefined
      }
    >
      <PickRows
        rows={rows}
        names={categoryUseNames()}
        testID="import-category"
        onPick={(key, use) => sheet.choose({ uses: { [key]: use } })}
      />
    </Section>
  );
}
