import type { Backup } from '../../domain/backup/format';
import { useBackupStanding } from '../../state/backupReminder';
import { usePlayers } from '../../state/players';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { momentText } from '../shared/backupText';

interface Props {
  backup: Backup;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({ backup: { createdAt, books }, ...answers }: Props) {
  const players = usePlayers().length;
  const settledGames = useBackupStanding()?.settledGames ?? '…';
  return (
    <ConfirmDialog
      destructive
      title="Replace everything?"
      message={`Your games, books and settings go back to ${momentText(createdAt)}. What is here now is kept as a safety copy.`}
      confirmLabel="Replace"
      {...answers}
    >
      <Paper>
        <Row title="Players" value={`${players} → ${books.players.length}`} />
        <Row title="Settled games" value={`${settledGames} → ${books.settlements.length}`} />
      </Paper>
    </ConfirmDialog>
  );
}
