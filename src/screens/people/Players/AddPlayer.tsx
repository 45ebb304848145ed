import { t } from '@lingui/core/macro';

import type { Action } from '../../../actions/context';
import { savePlayer } from '../../../actions/players';
import { accept } from '../../../domain/result';
import { heldPlayers } from '../../../state/queries/players';
import { showToast } from '../../../ui/toast';
import { useAppNavigation } from '../../routes';
import { NameEntry } from '../../shared/NameEntry/NameEntry';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { useLeaveGuard } from '../../shared/useLeaveGuard';

/** Here a name that is taken is a mistake, and not a way to choose that player. */
const addNew: Action<{ name: string }, { id: string }> = async (context, { name }) => {
  const id = context.newId();
  const saved = await savePlayer(context, { id, name });
  return saved.ok ? accept({ id }) : saved;
};

function announce(playerId: string) {
  const name = heldPlayers.get().nameOf(playerId);
  showToast(t`${name} added`);
}

export function AddPlayer({ autoFocus }: { autoFocus: boolean }) {
  const navigation = useAppNavigation();
  const typed = useTypedPlayer(addNew);
  const guard = useLeaveGuard(typed.name.trim() !== '');
  return (
    <>
      <NameEntry
        inFooter
        typed={typed}
        autoFocus={autoFocus}
        onPick={announce}
        onOpen={(playerId) => navigation.navigate('PlayerDetail', { playerId })}
      />
      {guard.dialog}
    </>
  );
}
