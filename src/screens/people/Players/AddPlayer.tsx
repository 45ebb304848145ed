import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { savePlayer } from '../../../actions/players';
import { useAction, useFormId } from '../../../state/useAction';
import { showToast } from '../../../ui/toast';
import { NameEntry } from '../../shared/NameEntry';
import { useRefusalText } from '../../shared/useRefusalText';
import { useLeaveGuard } from '../../shared/useLeaveGuard';

const addedText = (name: string) => t`${name} added`;

export function AddPlayer({ autoFocus }: { autoFocus: boolean }) {
  const [name, setName] = useState('');
  const [id, renewId] = useFormId();
  const save = useAction(savePlayer);
  const describe = useRefusalText();
  const guard = useLeaveGuard(name.trim() !== '');

  function type(text: string) {
    setName(text);
    // An id stands for one name. Kept, a fast second entry would rename the first player.
    renewId();
    save.clearFailure();
  }

  async function add() {
    if (!(await save.run({ id, name }))?.ok) return;
    setName((typed) => (typed === name ? '' : typed));
    showToast(addedText(name.trim()));
  }

  return (
    <>
      <NameEntry
        value={name}
        onChangeText={type}
        onAdd={add}
        error={describe(save.failure)}
        autoFocus={autoFocus}
      />
      {guard.dialog}
    </>
  );
}
