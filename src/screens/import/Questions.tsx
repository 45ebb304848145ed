import type { Guess } from '../../domain/sheets/reading';
import type { SheetInHand } from '../../state/sheets/useSheet';
import { Chips, Segmented } from '../../ui/Choice';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { wordingOf } from './words/guesses';

interface Props {
  guesses: readonly Guess[];
  currency: string;
  sheet: SheetInHand;
}

/** Each guess as a question, with the present answer chosen. */
export function Questions({ guesses, currency, sheet }: Props) {
  return guesses.map((guess) => {
    const [question, answerOf] = wordingOf(guess, currency);
    const choice = {
      label: question,
      options: guess.options.map((value) => ({ value, label: answerOf(value) })),
      value: guess.value,
      testIDPrefix: `import-${guess.name}`,
      onChange: (value: Guess['value']) => sheet.choose({ [guess.name]: value }),
    };
    return (
      <Stack key={guess.name} gap="sm">
        <Text variant="label" tone={guess.inDoubt ? 'caution' : 'muted'} testID="import-question">
          {question}
        </Text>
        {guess.options.length > 3 ? <Chips scroll {...choice} /> : <Segmented {...choice} />}
      </Stack>
    );
  });
}
