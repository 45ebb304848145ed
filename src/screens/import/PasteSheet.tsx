import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { SheetInHand } from '../../state/sheets/useSheet';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

interface Props {
  sheet: SheetInHand;
  error: string | null;
  onClose: () => void;
}

export function PasteSheet({ sheet, error, onClose }: Props) {
  const [cells, setCells] = useState('');
  function change(text: string) {
    setCells(text);
    sheet.close();
  }
  return (
    <Sheet
      title={t`Paste cells`}
      dirty={cells.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t`Show the preview`}
          busy={sheet.fraction !== null}
          testID="confirm"
          onPress={() => sheet.paste(cells)}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        numberOfLines={5}
        textAlignVertical="top"
        autoCapitalize="none"
        label={t`Cells from your spreadsheet`}
        hint={t`Copy them with their headings, and paste them here.`}
        error={error}
        value={cells}
        testID="import-cells"
        onChangeText={change}
      />
    </Sheet>
  );
}
