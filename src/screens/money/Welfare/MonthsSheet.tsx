import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { paise } from '../../../domain/money/paise';
import { termAround } from '../../../domain/statement/period';
import { useWelfareMonths } from '../../../state/queries/ledger';
import { useMoney } from '../../../state/queries/settings';
import { monthYearText } from '../../../text/months';
import { Button } from '../../../ui/Button';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { netTone } from '../../../ui/tone';
import { useAppNavigation } from '../../routes';

const FIRST_MONTHS = 12;

const inAndOut = (added: string, taken: string) => t`In ${added} · Out ${taken}`;

export function MonthsSheet({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const months = useWelfareMonths();
  const [limit, setLimit] = useState(FIRST_MONTHS);
  const money = useMoney();
  if (!months) return null;
  return (
    <Sheet title={t`Totals by month`} onClose={onClose}>
      <Paper>
        {months.slice(0, limit).map(({ day, added, taken }) => (
          <Row
            key={day}
            title={monthYearText(day)}
            subtitle={inAndOut(money.format(added), money.format(taken))}
            value={money.net(paise(added - taken))}
            valueTone={netTone(added - taken)}
            chevron
            testID="fund-month"
            onPress={() => {
              onClose();
              navigation.navigate('Statement', { of: 'fund', ...termAround('month', day) });
            }}
          />
        ))}
      </Paper>
      {months.length > limit && (
        <Button
          small
          variant="quiet"
          label={t`Show earlier months`}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </Sheet>
  );
}
