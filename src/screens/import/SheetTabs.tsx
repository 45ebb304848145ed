import { t } from '@lingui/core/macro';

import type { SheetInHand } from '../../state/sheets/useSheet';
import { Chips } from '../../ui/Choice';
import { ProgressBar } from '../../ui/ProgressBar';

export function SheetTabs({ sheet, showLabel }: { sheet: SheetInHand; showLabel?: boolean }) {
  const { opened, turnTo } = sheet;
  if (!opened || opened.grids.length < 2) return null;
  return (
    <Chips
      scroll
      label={t`Sheets in this file`}
      showLabel={showLabel}
      options={opened.grids.map(({ name }, value) => ({ value, label: name }))}
      value={opened.sheet}
      testIDPrefix="import-sheet"
      onChange={turnTo}
    />
  );
}

export const ReadingBar = ({ sheet: { fraction } }: { sheet: SheetInHand }) =>
  fraction !== null && (
    <ProgressBar label={t`Reading the sheet`} value={fraction} testID="import-progress" />
  );
