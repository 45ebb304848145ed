import { t } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';

import { archivePlayer, restorePlayer, savePlayer } from '../../actions/players';
import { closeNames } from '../../domain/input/closeNames';
import { mergeCandidates } from '../../domain/people';
import type { Player } from '../../domain/records/people';
import { useTakesUpi } from '../../state/queries/payTo';
import { usePlayers } from '../../state/queries/players';
import { useIsSample } from '../../state/session/sample';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { ButtonRow } from '../../ui/ButtonRow';
import { useRefusalText } from '../shared/useRefusalText';
import { PayToField } from '../money/PayToField';
import { UpiIdField } from '../money/UpiIdField';
import { useAppNavigation } from '../routes';
import { MergeSheet } from './Merge/MergeSheet';

const shelvedText = (name: string, wasArchived: boolean) =>
  wasArchived ? t`${name} restored` : t`${name} archived`;

/** Edits a player's name and where they are paid, and archives, restores or merges them. Shown while it is rendered. */
export function PlayerSheet({ player, onClose }: { player: Player; onClose: () => void }) {
  const navigation = useAppNavigation();
  const players = usePlayers();
  // A merge's safety copy would put the sample among the real book's.
  const others = mergeCandidates(player, useIsSample() ? [] : players);
  const [isMerging, setMerging] = useState(false);
  const [name, setName] = useState(player.name);
  const [upiId, setUpiId] = useState(player.upiId ?? '');
  const [payTo, setPayTo] = useState(player.payTo ?? '');
  const takesUpi = useTakesUpi();
  const save = useAction(savePlayer);
  const shelve = useAction(player.archived ? restorePlayer : archivePlayer);
  const describe = useRefusalText();
  const dirty =
    name !== player.name || upiId !== (player.upiId ?? '') || payTo !== (player.payTo ?? '');

  const failure = save.failure ?? shelve.failure;
  const isNameAtFault = failure?.code.startsWith('name');
  const isPayeeAtFault = failure?.code === 'upiIdUnreadable' || failure?.code === 'noteTooLong';

  function clearFailures() {
    save.clearFailure();
    shelve.clearFailure();
  }

  async function submit() {
    clearFailures();
    if ((await save.run({ id: player.id, name, upiId, payTo }))?.ok) onClose();
  }

  async function archiveOrRestore() {
    clearFailures();
    if (!(await shelve.run({ playerId: player.id, name, upiId, payTo }))?.ok) return;
    onClose();
    showToast(shelvedText(name.trim(), player.archived));
  }

  const edit = (set: (text: string) => void) => (text: string) => {
    set(text);
    clearFailures();
  };

  function showKept(playerId: string) {
    onClose();
    navigation.navigate('PlayerDetail', { playerId });
  }

  if (isMerging)
    return <MergeSheet player={player} onMerged={showKept} onClose={() => setMerging(false)} />;

  const [alike] = name === player.name || name.trim() === '' ? [] : closeNames(others, name);
  return (
    <Sheet
      title={t`Edit player`}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <Notice message={describe(isNameAtFault || isPayeeAtFault ? null : failure)} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={player.archived ? t({ message: 'Restore', context: 'player' }) : t`Archive`}
              icon={player.archived ? ArchiveRestore : Archive}
              busy={shelve.busy}
              testID={player.archived ? 'restore-player' : 'archive-player'}
              onPress={archiveOrRestore}
            />
            <Button label={t`Save`} busy={save.busy} testID="save-player" onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      <TextField
        label={t`Name`}
        value={name}
        onChangeText={edit(setName)}
        onSubmitEditing={submit}
        autoCapitalize="words"
        error={isNameAtFault ? describe(failure) : null}
        hint={
          alike && t`Close to ${{ name: alike.name }}. If they are one person, merge them below.`
        }
        testID="edit-player-name"
      />
      {takesUpi ? (
        <UpiIdField
          label={t`UPI id (optional)`}
          hint={t`Settle up shows it, with a QR code, when this player is to be paid.`}
          value={upiId}
          onChangeText={edit(setUpiId)}
          onSubmitEditing={submit}
          error={isPayeeAtFault ? describe(failure) : null}
          testID="edit-player-upi"
        />
      ) : (
        <PayToField
          label={t`Pay to (optional)`}
          hint={t`Settle up puts it in reminders, when this player is to be paid.`}
          value={payTo}
          onChangeText={edit(setPayTo)}
          onSubmitEditing={submit}
          error={isPayeeAtFault ? describe(failure) : null}
          testID="edit-player-pay-to"
        />
      )}
      {others.length > 0 && (
        <Button
          small
          variant="quiet"
          icon={Merge}
          label={t`Merge with another player`}
          testID="merge-player"
          onPress={() => setMerging(true)}
        />
      )}
    </Sheet>
  );
}
