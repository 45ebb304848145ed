import { plural, t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentRef } from 'react';

import { deleteGroup, saveGroup } from '../../../actions/groups';
import type { Group, Player } from '../../../domain/records/people';
import { usePlayers } from '../../../state/queries/players';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Sheet } from '../../../ui/Sheet';
import { Inline, Stack } from '../../../ui/Stack';
import { FieldLabel, TextField } from '../../../ui/TextField';
import { ButtonRow } from '../../../ui/ButtonRow';
import { NameEntry } from '../../shared/NameEntry/NameEntry';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { useRefusalText } from '../../shared/useRefusalText';

const chosenText = (count: number) =>
  plural(count, { one: 'Players · # chosen', other: 'Players · # chosen' });

const choiceText = ({ name, archived }: Player) => (archived ? t`${name} (archived)` : name);

function DeleteGroup({ group, onDeleted }: { group: Group; onDeleted: () => void }) {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAction(deleteGroup);
  const describe = useRefusalText();
  const groupName = group.name;
  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t`Delete`}
        testID="delete-group"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t`Delete ${groupName}?`}
        message={t`Its players, their games and their balances all stay.`}
        confirmLabel={t`Delete group`}
        busy={busy}
        error={describe(failure)}
        onCancel={() => setAsking(false)}
        onConfirm={async () => (await run({ groupId: group.id }))?.ok && onDeleted()}
      />
    </>
  );
}

export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }) {
  const saved = group ?? { name: '', playerIds: [] as string[] };
  const [newId] = useFormId();
  const [name, setName] = useState(saved.name);
  const [playerIds, setPlayerIds] = useState(saved.playerIds);
  const newcomer = useTypedPlayer();
  const nameField = useRef<ComponentRef<typeof TextField>>(null);
  const choices = usePlayers().filter(
    ({ id, archived }) => !archived || saved.playerIds.includes(id),
  );
  const save = useAction(saveGroup);
  const describe = useRefusalText();
  const isNameAtFault = save.failure?.code.startsWith('name');

  function choose(playerId: string, chosen: boolean) {
    setPlayerIds((ids) => [...ids.filter((id) => id !== playerId), ...(chosen ? [playerId] : [])]);
    save.clearFailure();
  }

  async function submit() {
    // A name that was typed and not yet added is meant to be in the group.
    const lastIds = await newcomer.finish();
    if (!lastIds.every((playerId) => playerId !== undefined)) return;
    for (const playerId of lastIds) choose(playerId, true);
    const members = [...playerIds, ...lastIds];
    const result = await save.run({ id: group?.id ?? newId, name, playerIds: members });
    if (result?.ok) onClose();
    // A long list of players may have scrolled the name's error out of view.
    else if (result?.refusal.code.startsWith('name')) nameField.current?.focus();
  }

  return (
    <Sheet
      title={group ? t`Edit group` : t`New group`}
      dirty={
        name !== saved.name || playerIds.join() !== saved.playerIds.join() || newcomer.name !== ''
      }
      onClose={onClose}
      footer={
        <>
          <Notice message={describe(isNameAtFault ? null : save.failure)} />
          <ButtonRow>
            {group && <DeleteGroup group={group} onDeleted={onClose} />}
            <Button label={t`Save group`} busy={save.busy} testID="save-group" onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      <TextField
        ref={nameField}
        label={t`Group name`}
        placeholder={t`Friday table`}
        autoCapitalize="words"
        value={name}
        onChangeText={(text) => {
          setName(text);
          save.clearFailure();
        }}
        error={isNameAtFault ? describe(save.failure) : null}
        testID="group-name"
      />
      <Stack gap="sm" role="group" aria-label={t`Players`}>
        <FieldLabel label={chosenText(playerIds.length)} />
        <Inline wrap>
          {choices.map((player) => (
            <Chip
              key={player.id}
              role="checkbox"
              label={choiceText(player)}
              leading={<PlayerChip player={player} size={28} faded={player.archived} />}
              selected={playerIds.includes(player.id)}
              onPress={() => choose(player.id, !playerIds.includes(player.id))}
            />
          ))}
        </Inline>
        <NameEntry typed={newcomer} chosenIds={playerIds} onPick={(id) => choose(id, true)} />
      </Stack>
    </Sheet>
  );
}
