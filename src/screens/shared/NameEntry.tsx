import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface Props {
  value: string;
  onChangeText: (name: string) => void;
  onAdd: () => void;
  error?: string;
  autoFocus?: boolean;
}

/** A field for adding players one after another: the keyboard stays up between them. */
export function NameEntry({ onAdd, ...field }: Props) {
  return (
    <TextField
      {...field}
      hideLabel
      label="New player’s name"
      placeholder="New player’s name"
      autoCapitalize="words"
      enterKeyHint="done"
      submitBehavior="submit"
      // Browsers know only the older name for it.
      blurOnSubmit={false}
      onSubmitEditing={onAdd}
      testID="new-player-name"
      action={
        <Button
          small
          variant="quiet"
          icon={Plus}
          label="Add"
          spokenLabel="Add player"
          testID="add-player"
          onPress={onAdd}
        />
      }
    />
  );
}
