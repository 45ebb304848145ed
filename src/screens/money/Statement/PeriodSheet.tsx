import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { checkDay, type Day } from '../../../domain/days';
import type { DayRange } from '../../../domain/periods';
import type { Statement } from '../../../domain/statement/figures';
import { termAround, termOf, TERMS } from '../../../domain/statement/period';
import { now } from '../../../state/clock';
import { periodTitle } from '../../../text/statement/figures';
import { Button } from '../../../ui/Button';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';
import { Inline } from '../../../ui/Stack';
import { DateField } from '../../shared/DateField';

interface Props {
  statement: Statement;
  onChoose: (days: DayRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ statement: { days, asOf }, onChoose, onClose }: Props) {
  const [isTyping, setTyping] = useState(!termOf(days));
  const [from, setFrom] = useState<Day>(days.from);
  const [to, setTo] = useState<Day>(asOf);
  const names = { month: t`Month`, year: t`Year`, financialYear: t`April to March` };
  const areDays = !checkDay(from, now()) && !checkDay(to, now());

  function choose(period: DayRange) {
    onClose();
    onChoose(period);
  }

  return (
    <Sheet
      title={t`Period`}
      onClose={onClose}
      footer={
        isTyping && (
          <Button
            label={t`Show the statement`}
            disabled={!areDays || to < from}
            testID="confirm"
            onPress={() => choose({ from, to })}
          />
        )
      }
    >
      <Paper role="radiogroup" aria-label={t`Period`}>
        {TERMS.map((term) => (
          <RadioRow
            key={term}
            title={names[term]}
            subtitle={periodTitle(termAround(term, asOf))}
            checked={!isTyping && term === termOf(days)}
            testID={`term-${term}`}
            onChange={() => choose(termAround(term, asOf))}
          />
        ))}
        <RadioRow
          title={t`Any dates`}
          checked={isTyping}
          testID="term-dates"
          onChange={setTyping}
        />
      </Paper>
      {isTyping && (
        <>
          <Inline wrap align="flex-start">
            <DateField
              label={t({ message: 'From', context: 'first day' })}
              value={from}
              testID="period-from"
              onChange={setFrom}
            />
            <DateField
              label={t({ message: 'To', context: 'last day' })}
              value={to}
              testID="period-to"
              onChange={setTo}
            />
          </Inline>
          <Notice
            bare
            message={areDays && to < from ? t`The last day is before the first.` : null}
          />
        </>
      )}
    </Sheet>
  );
}
