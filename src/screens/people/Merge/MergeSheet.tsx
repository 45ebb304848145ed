import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { closeNames } from '../../../domain/input/closeNames';
import { mergeCandidates } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';
import { useAccountsByPlayer } from '../../../state/queries/accounts';
import { usePlayers } from '../../../state/queries/players';
import { gamesText } from '../../../text/counts';
import { factLine } from '../../../text/lists';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { MergePreview } from './MergePreview';

const MOST_LISTED = 8;

interface Props {
  player: Player;
  onMerged: (keptId: string) => void;
  onClose: () => void;
}

/** Asks who else this player is, with the closest names first, and then previews the merge. */
export function MergeSheet({ player, onMerged, onClose }: Props) {
  const candidates = mergeCandidates(player, usePlayers());
  const accounts = useAccountsByPlayer();
  const [search, setSearch] = useState('');
  const [other, setOther] = useState<Player | null>(null);
  const gamesOf = ({ id }: Player) => accounts?.get(id)?.settledGames ?? 0;

  if (other && accounts) {
    return (
      <MergePreview
        pair={[other, player]}
        accounts={accounts}
        onMerged={onMerged}
        onClose={() => setOther(null)}
      />
    );
  }
  const found = closeNames(candidates, search);
  return (
    <Sheet
      title={t`Merge players`}
      subtitle={t`Who is the same person as ${{ name: player.name }}?`}
      onClose={onClose}
    >
      {candidates.length > MOST_LISTED && (
        <TextField
          hideLabel
          icon={Search}
          label={t`Search players`}
          placeholder={t`Search players`}
          hint={
            found.length > MOST_LISTED
              ? t`The closest names come first. Search for anyone else.`
              : undefined
          }
          enterKeyHint="search"
          testID="merge-search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length === 0 ? (
        <Notice kind="info" message={t`Nobody by that name`} />
      ) : (
        <Paper>
          {found.slice(0, MOST_LISTED).map((candidate) => (
            <Row
              key={candidate.id}
              chevron
              leading={<PlayerChip player={candidate} faded={candidate.archived} />}
              title={candidate.name}
              subtitle={factLine(gamesText(gamesOf(candidate)), candidate.archived && t`Archived`)}
              testID="merge-with"
              onPress={() => setOther(candidate)}
            />
          ))}
        </Paper>
      )}
    </Sheet>
  );
}
