import { useState } from 'react';

import { useBookAsItStands } from '../../state/queries/sheetImports';
import { useSheet } from '../../state/sheets/useSheet';
import { Preview } from './Preview';
import { Start } from './Start';

export function ImportScreen() {
  const sheet = useSheet();
  const standing = useBookAsItStands();
  const { opened } = sheet;
  // The file stays open after its import, since it may have more sheets.
  const [imported, setImported] = useState(opened);
  const isImported = !!opened && opened === imported;

  if (!opened?.read.ok || !standing || isImported)
    return <Start sheet={sheet} isImported={isImported} />;
  return (
    <Preview
      key={opened.serial}
      sheet={sheet}
      reading={opened.read.value}
      standing={standing}
      onImported={() => setImported(opened)}
    />
  );
}
