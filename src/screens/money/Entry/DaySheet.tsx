import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { redateRecord } from '../../../actions/ledgerRecords';
import type { Day } from '../../../domain/days';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { DateField } from '../../shared/DateField';
import { useRefusalText } from '../../shared/useRefusalText';

/** Mends the day of a correction or a reversal. */
export function DaySheet({ old, onClose }: { old: { id: string; day: Day }; onClose: () => void }) {
  const [day, setDay] = useState(old.day);
  const { run, busy, failure } = useAction(redateRecord);
  const describe = useRefusalText();
  const isAboutDay = failure?.code === 'dateInFuture' || failure?.code === 'dateUnreadable';
  return (
    <Sheet
      title={t`Change the date`}
      subtitle={t`Its amounts follow from the change that caused it.`}
      dirty={day !== old.day}
      onClose={onClose}
      footer={
        <>
          <Notice message={describe(isAboutDay ? null : failure)} />
          <Button
            label={t`Save changes`}
            busy={busy}
            testID="save-entry"
            onPress={async () => (await run({ id: old.id, day }))?.ok && onClose()}
          />
        </>
      }
    >
      <DateField label={t`Date`} testID="entry-day" value={day} onChange={setDay} />
    </Sheet>
  );
}
