import { useBooksExport } from '../../state/ledger';
import { useNameOf } from '../../state/players';
import { useLongShare } from './useLongShare';

/** Exports a player's entries, or with null everyone's. Show `progress` in place of the footer. */
export function useLedgerCsv(playerId: string | null) {
  const books = useBooksExport();
  const nameOf = useNameOf();
  const { run, progress } = useLongShare('Gathering the entries');
  return {
    share: () => run((onProgress) => books.shareLedgerCsv(playerId, nameOf, onProgress)),
    progress,
  };
}
