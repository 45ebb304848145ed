import { plural, t } from '@lingui/core/macro';

import { isRupee } from '../../domain/money/currency';
import { formatMoney } from '../../domain/money/format';
import { ToggleRow } from '../../ui/ChoiceRow';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import type { PlanInHand } from './usePlan';

/** What else there is to say of the totals: the sheet's own, its currency, and the fund's share. */
export function Checks({ plan }: { plan: PlanInHand }) {
  const { currency, sheetCurrency = currency, welfare } = plan;
  const { reading, alreadyPaid, restToWelfare } = plan.importing;
  const differing = reading.people.filter(({ stated }) => stated !== undefined).length;
  const isForeign = sheetCurrency !== currency && !(isRupee(sheetCurrency) && isRupee(currency));
  const hasRest = restToWelfare || plan.notes.some(({ amount = 0 }) => amount < 0);
  return (
    <>
      {reading.hasTotals && (
        <Notice
          kind={differing > 0 ? 'caution' : 'success'}
          testID="import-check"
          message={
            differing > 0
              ? plural(differing, {
                  one: 'The sheet’s own totals disagree for # person.',
                  other: 'The sheet’s own totals disagree for # people.',
                })
              : t`The sheet’s own totals agree.`
          }
        />
      )}
      {isForeign && (
        <Notice
          kind="caution"
          testID="import-foreign"
          message={t`The file is in ${sheetCurrency} and this book in ${currency}. Nothing is converted, so a new book may suit it better.`}
        />
      )}
      {hasRest && !alreadyPaid && (
        <Paper>
          <ToggleRow
            title={t`Give the rest to welfare`}
            subtitle={t`Where more was lost than won`}
            checked={restToWelfare}
            testID="rest-to-welfare"
            onChange={plan.setRestToWelfare}
          />
        </Paper>
      )}
      {welfare > 0 && (
        <Notice
          kind="info"
          testID="import-welfare"
          message={t`The welfare fund gains ${{ amount: formatMoney(welfare, currency) }}.`}
        />
      )}
    </>
  );
}
