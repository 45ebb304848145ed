import { t } from '@lingui/core/macro';
import { useState, type ComponentProps } from 'react';

import type { DeviceAction } from '../../actions/context';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from './useRefusalText';

interface Props {
  title: string;
  saved: string;
  action: DeviceAction<string>;
  Field?: typeof TextField;
  field: ComponentProps<typeof TextField>;
  saveTestID?: string;
  onClose: () => void;
}

/** Changes one line of text. */
export function TextSettingSheet({
  title,
  saved,
  action,
  Field = TextField,
  field,
  saveTestID = 'save-setting',
  onClose,
}: Props) {
  const [text, setText] = useState(saved);
  const { run, busy, failure, clearFailure } = useAction(action);
  const describe = useRefusalText();

  function change(typed: string) {
    setText(typed);
    clearFailure();
  }

  async function submit() {
    if ((await run(text))?.ok) onClose();
  }

  return (
    <Sheet
      title={title}
      dirty={text !== saved}
      onClose={onClose}
      footer={<Button label={t`Save`} busy={busy} testID={saveTestID} onPress={submit} />}
    >
      <Field
        {...field}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        error={describe(failure)}
      />
    </Sheet>
  );
}
