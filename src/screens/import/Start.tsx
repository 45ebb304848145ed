import { t } from '@lingui/core/macro';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';

import type { SheetInHand } from '../../state/sheets/useSheet';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useStartOver } from '../routes';
import { Example } from './Example';
import { Imported } from './Imported';
import { PasteSheet } from './PasteSheet';
import { PastImports } from './PastImports';
import { ReadingBar, SheetTabs } from './SheetTabs';
import { sheetRefusalText } from './words/refusals';

/** Before a sheet is in hand, and again once it has been imported. */
export function Start({ sheet, isImported }: { sheet: SheetInHand; isImported: boolean }) {
  const startOver = useStartOver();
  const [isPasting, setPasting] = useState(false);
  const error = sheet.refusal && sheetRefusalText(sheet.refusal);
  function beginPasting() {
    sheet.close();
    setPasting(true);
  }
  const choose = (
    <Button
      variant={isImported ? 'secondary' : 'primary'}
      icon={FileSpreadsheet}
      label={isImported ? t`Import more` : t`Choose a file`}
      testID="import-file"
      onPress={sheet.pick}
    />
  );

  return (
    <Screen
      title={t`Import results`}
      testID="import-screen"
      footer={
        <>
          <Notice message={isPasting ? null : error} />
          <ReadingBar sheet={sheet} />
          {isImported ? (
            <ButtonRow>
              {choose}
              <Button label={t`Done`} testID="done" onPress={() => startOver()} />
            </ButtonRow>
          ) : (
            <ButtonRow>
              <Button
                variant="secondary"
                icon={ClipboardPaste}
                label={t`Paste cells`}
                testID="import-paste"
                onPress={beginPasting}
              />
              {choose}
            </ButtonRow>
          )}
        </>
      }
    >
      {isImported ? <Imported /> : <Example />}
      <SheetTabs sheet={sheet} showLabel />
      <PastImports onUndone={sheet.close} />
      {isPasting && <PasteSheet sheet={sheet} error={error} onClose={() => setPasting(false)} />}
    </Screen>
  );
}
