import { t } from '@lingui/core/macro';

import { useLedgerExport } from '../../state/queries/ledger';
import { useNameOf } from '../../state/queries/players';
import { useLongShare } from '../shared/useLongShare';

/** Exports a player's entries, or with null everyone's. Show `progress` in place of the footer. */
export function useLedgerCsv(playerId: string | null) {
  const book = useLedgerExport();
  const nameOf = useNameOf();
  const { run, progress } = useLongShare(t`Gathering the entries`);
  return {
    share: () => run((onProgress) => book.shareLedgerCsv(playerId, nameOf, onProgress)),
    progress,
  };
}
