import { plural } from '../../../domain/words';
import type { Incoming } from '../../../state/backup/jobs';
import { useHoldings } from '../../../state/backup/importPreview';
import { momentText } from '../../../text/dates';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

const COUNTED = [
  ['players', 'Players'],
  ['games', 'Games'],
  ['payments', 'Payments'],
] as const;

interface Props {
  backup: Incoming;
  isSafetyCopy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({ backup, isSafetyCopy, ...answers }: Props) {
  const here = useHoldings(backup.createdAt);
  if (!here) return null;
  const source = isSafetyCopy ? 'safety copy' : 'backup';
  return (
    <ConfirmDialog
      destructive
      title="Replace all data?"
      message={`Everything goes back to the ${source} of ${momentText(backup.createdAt)}.`}
      confirmLabel="Replace"
      {...answers}
    >
      <Paper>
        {COUNTED.map(([collection, title]) => (
          <Row
            key={collection}
            title={title}
            value={`${here[collection]} → ${backup.book[collection].length}`}
            valueTone={backup.book[collection].length < here[collection] ? 'loss' : undefined}
            valueTestID={`preview-${collection}`}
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
        What is here now is kept as a safety copy.
      </Text>
    </ConfirmDialog>
  );
}
