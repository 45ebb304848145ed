import { plural, t } from '@lingui/core/macro';

import { playerNamed } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';
import { usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import type { Question } from './useTypedPlayer';

function fateOf(typed: string, players: readonly Player[]): string {
  const player = playerNamed(players, typed);
  const name = player?.name ?? typed;
  if (player) return player.archived ? t`${name} (restored)` : name;
  return players.length > 0 ? t`${name} (new)` : name;
}

interface Props {
  question: Question;
  single?: boolean;
  onAdmit: (names: string[]) => void;
  onOneName: () => void;
  onCancel: () => void;
}

export function NameQuestion({ question, single, onAdmit, onOneName, onCancel }: Props) {
  const players = usePlayers();
  if (question.about === 'formerName') {
    const { name, archived } = question.player;
    const typed = question.name;
    return (
      <ConfirmDialog
        title={archived ? t`${name} is archived` : t`${typed} was merged into ${name}`}
        message={t`If this is someone else, add an initial or a nickname.`}
        confirmLabel={archived ? t`Restore ${name}` : t`Use ${name}`}
        onConfirm={() => onAdmit([typed])}
        onCancel={onCancel}
      />
    );
  }
  if (single) {
    return (
      <ConfirmDialog
        title={t`Is that one name?`}
        message={t`If it is several players, enter them one at a time here.`}
        confirmLabel={t`It is one name`}
        onConfirm={onOneName}
        onCancel={onCancel}
      />
    );
  }
  const count = question.names.length;
  return (
    <ConfirmDialog
      title={plural(count, { one: 'Is that # player?', other: 'Is that # players?' })}
      message={question.names.map((name) => fateOf(name, players)).join('\n')}
      confirmLabel={plural(count, { one: 'Add # player', other: 'Add # players' })}
      onConfirm={() => onAdmit(question.names)}
      onCancel={onCancel}
    >
      <Button
        small
        variant="quiet"
        label={t`It is one name`}
        testID="one-name"
        onPress={onOneName}
      />
    </ConfirmDialog>
  );
}
