import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface Props {
  value: string;
  onChangeText: (name: string) => void;
  onAdd: () => void;
  error?: string;
  autoFocus?: boolean;
  label?: string;
  testID?: string;
}

/** A field for adding players one after another: the keyboard stays up between them. */
export function NameEntry({
  onAdd,
  label = t`New player’s name`,
  testID = 'new-player-name',
  ...field
}: Props) {
  return (
    <TextField
      {...field}
      hideLabel
      label={label}
      placeholder={label}
      autoCapitalize="words"
      enterKeyHint="done"
      submitBehavior="submit"
      // Browsers know only the older name for it.
      blurOnSubmit={false}
      onSubmitEditing={onAdd}
      testID={testID}
      action={
        <Button
          small
          variant="quiet"
          icon={Plus}
          label={t`Add`}
          spokenLabel={t`Add player`}
          testID="add-player"
          onPress={onAdd}
        />
      }
    />
  );
}
