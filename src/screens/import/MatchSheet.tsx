import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { closeNames } from '../../domain/input/closeNames';
import { nameKey } from '../../domain/input/text';
import type { Said } from '../../domain/sheets/matching';
import { RadioRow } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Sheet } from '../../ui/Sheet';
import type { PlanInHand } from './usePlan';

interface Props {
  plan: PlanInHand;
  person: number;
  onClose: () => void;
}

export function MatchSheet({ plan: { players, importing, say }, person, onClose }: Props) {
  const { reading, matches } = importing;
  const name = reading.people[person]?.name ?? '';
  const match = matches[person];
  const candidates = useMemo(() => {
    const inBook = players
      .filter(({ mergedIntoId }) => !mergedIntoId)
      .map((player) => ({ ...player, isNew: false, word: { playerId: player.id } as Said }));
    const inSheet = matches.flatMap((other, place) =>
      other.isNew && other.person === place && place !== person
        ? { ...other, word: { sameAs: nameKey(reading.people[place]!.name) } }
        : [],
    );
    const all = [...inBook, ...inSheet];
    return [...new Set([...closeNames(all, name), ...all])];
  }, [players, matches, reading, person, name]);

  function choose(word: Said) {
    say(name, word);
    onClose();
  }
  return (
    <Sheet title={t`Who is “${name}”?`} onClose={onClose}>
      <Paper role="radiogroup" aria-label={t`Player`}>
        <RadioRow
          title={t`A new player`}
          checked={!!match?.isNew && match.person === person}
          testID="match-new"
          onChange={() => choose('new')}
        />
        {candidates.map((one, place) => (
          <RadioRow
            key={one.id}
            leading={<PlayerChip player={one} />}
            title={one.name}
            subtitle={one.isNew ? t`Also in this sheet` : t`In your book`}
            checked={one.id === match?.id}
            testID={`match-${place}`}
            onChange={() => choose(one.word)}
          />
        ))}
      </Paper>
    </Sheet>
  );
}
