import { t } from '@lingui/core/macro';

import { useOlderUnfinished } from '../../../state/queries/home';
import { gamesText } from '../../../text/counts';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { UnfinishedRows } from './UnfinishedRows';

/** In a sheet, so that Home is as short and as quick again once a game has been picked. */
export function OlderGamesSheet({ count, onClose }: { count: number; onClose: () => void }) {
  const { items: logs, loadMore } = useOlderUnfinished();
  if (!logs) return null;
  return (
    <Sheet
      title={t`Older unfinished games`}
      subtitle={gamesText(count)}
      testID="older-games"
      onClose={onClose}
    >
      <UnfinishedRows logs={logs} onLeave={onClose} />
      {logs.length < count && (
        <Button variant="quiet" label={t`Show more`} testID="show-more" onPress={loadMore} />
      )}
    </Sheet>
  );
}
