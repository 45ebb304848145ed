import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactNode } from 'react';

import { useNameOf } from '../../../state/queries/players';
import { factLine } from '../../../text/lists';
import { AmountCell } from '../../../ui/AmountCell';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { RuledBox } from '../../../ui/Row';
import { useRefusalText } from '../../shared/useRefusalText';
import { SeatLine } from './SeatLine';
import type { SplitForm } from './useSplitForm';

/** The sheet that holds the lines. With a form, it is where the prize is claimed. */
export function Claims({ form, children }: { form?: SplitForm; children: ReactNode }) {
  const asksWinner = form?.split.method === 'winner';
  return (
    <Paper {...(asksWinner && { role: 'radiogroup', 'aria-label': t`Winner` })}>{children}</Paper>
  );
}

interface Props extends ComponentProps<typeof SeatLine> {
  form?: SplitForm;
  seat: number;
}

/** A player's line, with what the split asks of them: whether they won, or how much. */
export function ClaimLine({ form, seat, ...line }: Props) {
  const { playerId } = line;
  const name = useNameOf()(playerId);
  const describe = useRefusalText();
  const asked = form?.contends(playerId) && form.split.method;
  if (form && asked === 'winner') {
    const choice = {
      'aria-label': factLine(name, ...line.details),
      'aria-checked': playerId === form.winnerId,
      testID: `winner-${seat}`,
      onPress: () => form.setWinnerId(playerId),
    };
    return <SeatLine {...line} choice={choice} />;
  }
  if (!form || asked !== 'manual') return <SeatLine {...line} />;

  const error = describe(form.errors[playerId]);
  const field = (
    <AmountCell
      label={t`${name}’s share`}
      isWrong={Boolean(error)}
      value={form.texts[playerId] ?? ''}
      testID={`manual-${seat}`}
      onChangeText={(text) => form.type(playerId, text)}
    />
  );
  const theRest = form.left > 0 && (
    <Button
      small
      variant="quiet"
      label={t`The rest`}
      spokenLabel={t`The rest to ${name}`}
      testID={`rest-${seat}`}
      onPress={() => form.giveRest(playerId)}
    />
  );
  return (
    <>
      <SeatLine {...line} field={field} figure={theRest || line.figure} />
      {error && (
        <RuledBox>
          <Notice bare message={error} />
        </RuledBox>
      )}
    </>
  );
}
