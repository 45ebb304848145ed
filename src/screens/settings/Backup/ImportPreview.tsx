import { plural } from '../../../domain/words';
import type { Incoming } from '../../../state/backup/jobs';
import { useHoldings } from '../../../state/backup/importPreview';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { momentText } from './backupText';

const COUNTED = [
  ['players', 'Players'],
  ['games', 'Games'],
  ['payments', 'Payments'],
] as const;

interface Props {
  backup: Incoming;
  hasSafetyCopy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({ backup, hasSafetyCopy, ...answers }: Props) {
  const here = useHoldings(backup.createdAt);
  if (!here) return null;
  const source = backup.isSafetyCopy ? 'safety copy' : 'backup';
  return (
    <ConfirmDialog
      destructive
      title="Replace all data?"
      message={`Everything goes back to the ${source} of ${momentText(backup.createdAt)}.`}
      confirmLabel="Replace"
      {...answers}
    >
      <Paper>
        {COUNTED.map(([table, title]) => (
          <Row
            key={table}
            title={title}
            value={`${here[table]} → ${backup.books[table].length}`}
            valueTone={backup.books[table].length < here[table] ? 'loss' : undefined}
            valueTestID={`preview-${table}`}
          />
        ))}
      </Paper>
      {here.newerGames > 0 && (
        <Notice
          kind="caution"
          message={`This removes ${plural(here.newerGames, 'game')} played since then.`}
        />
      )}
      <Text variant="caption" tone="muted">
        What is here now is kept as a safety copy{hasSafetyCopy && ', in place of the last one'}.
      </Text>
    </ConfirmDialog>
  );
}
