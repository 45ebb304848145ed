import { t } from '@lingui/core/macro';

import { formatMoney } from '../../../domain/money/format';
import { ZERO } from '../../../domain/money/paise';
import { amountIn } from '../../../domain/sheets/amounts';
import type { Answers, Guess } from '../../../domain/sheets/reading';
import { dateText, monthDayText } from '../../../text/dates';

type Wording<Name extends keyof Answers> = [
  question: string,
  answerOf: (value: Answers[Name]) => string,
];

const WORDINGS: { [Name in keyof Answers]: (example: string, currency: string) => Wording<Name> } =
  {
    currency: () => [t`Which currency is to be imported?`, String],
    mark: (example, currency) => [
      t`How much is “${example}”?`,
      (mark) => formatMoney(amountIn(example, mark) ?? ZERO, currency),
    ],
    order: (example) => [
      t`Which comes first in “${example}”?`,
      (order) =>
        ({ dayFirst: t`The day`, monthFirst: t`The month`, yearFirst: t`The year` })[order],
    ],
    swapped: (day) => [
      t`The spreadsheet may have swapped days and months. Which date is right?`,
      (swapped) => dateText(swapped ? day.replace(/(-..)(-..)$/, '$2$1') : day),
    ],
    year: (day) => [t`Which year is ${{ date: monthDayText(day) }} in?`, String],
    running: () => [
      t`What do the figures show?`,
      (running) => (running ? t`Running totals` : t`Each night’s result`),
    ],
    plusIsLoss: () => [
      t`What does a plus figure mean?`,
      (isLoss) => (isLoss ? t`Lost, or owes` : t`Won`),
    ],
    keepRepeats: () => [
      t`Some rows are identical. Keep both of each pair?`,
      (keep) => (keep ? t`Keep both` : t`Keep one`),
    ],
  };

export const wordingOf = <Name extends keyof Answers>(
  { name, example = '' }: Guess<Name>,
  currency: string,
): Wording<Name> => WORDINGS[name](example, currency);
