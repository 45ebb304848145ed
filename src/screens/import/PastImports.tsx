import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { undoImport } from '../../actions/sheets/undo';
import { useSheetImports, useUndoPreview } from '../../state/queries/sheetImports';
import { useAction } from '../../state/useAction';
import { momentText } from '../../text/dates';
import { daysText } from '../../text/periods';
import { Button } from '../../ui/Button';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { BalancePreview } from '../shared/BalancePreview';
import { useRefusalText } from '../shared/useRefusalText';
import { countsText } from './words/names';

interface UndoProps {
  importId: string;
  contents: string;
  onUndone: () => void;
  onClose: () => void;
}

function UndoSheet({ importId, contents, onUndone, onClose }: UndoProps) {
  const undo = useAction(undoImport);
  const refusalText = useRefusalText();
  async function confirm() {
    if (!(await undo.run({ importId }))?.ok) return;
    onUndone();
    showToast(t`The import is undone`);
  }
  return (
    <BalancePreview
      destructive
      title={t`Undo this import?`}
      subtitle={contents}
      preview={useUndoPreview(importId)}
      heading={({ i18n }) => i18n._(msg`Imported results were taken out`)}
      confirmLabel={t`Undo import`}
      busy={undo.busy}
      error={refusalText(undo.failure)}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text variant="caption" tone="muted">
        {t`All that it added goes, with any corrections to it. Other games and payments stay.`}
      </Text>
    </BalancePreview>
  );
}

export function PastImports({ onUndone }: Pick<UndoProps, 'onUndone'>) {
  const imports = useSheetImports() ?? [];
  const [undoId, setUndoId] = useState<string>();
  const undoing = imports.find(({ id }) => id === undoId);
  if (imports.length === 0) return null;
  return (
    <Section title={t`Imported so far`}>
      <Paper>
        {[...imports].reverse().map(({ id, at, counts, firstDay, lastDay }) => (
          <Row
            key={id}
            title={countsText(counts)}
            subtitle={[daysText(firstDay, lastDay), t`Imported ${{ moment: momentText(at) }}`].join(
              '\n',
            )}
            testID="past-import"
            action={
              <Button
                small
                variant="quiet"
                label={t`Undo`}
                testID="undo-import"
                onPress={() => setUndoId(id)}
              />
            }
          />
        ))}
      </Paper>
      {undoing && (
        <UndoSheet
          importId={undoing.id}
          contents={countsText(undoing.counts)}
          onUndone={onUndone}
          onClose={() => setUndoId(undefined)}
        />
      )}
    </Section>
  );
}
