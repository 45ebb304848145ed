import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { FIRST_DAY, LAST_DAY } from '../../../domain/days';
import { allTime, rangeOf } from '../../../domain/periods';
import { now } from '../../../state/clock';
import type { EntryFilter } from '../../../state/queries/ledger';
import { Chips, type Option } from '../../../ui/Choice';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { PeriodChoice } from '../../history/GameFilters';

type Kind = NonNullable<EntryFilter['kind']> | 'all';

const kinds = (): Option<Kind>[] => [
  { value: 'all', label: t`All kinds` },
  { value: 'payment', label: t`Payments` },
  { value: 'expense', label: t`Expenses` },
  { value: 'settlement', label: t`Games` },
  { value: 'correction', label: t`Corrections` },
  { value: 'adjustment', label: t`Adjustments` },
];

export const EVERY_ENTRY: EntryFilter = { from: FIRST_DAY, to: LAST_DAY, kind: null, search: '' };

const everyDay = () => allTime(now());

/** The Ledger's search and filters. Folding them away clears them, so none works unseen. */
export function useEntrySearch() {
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [kind, setKind] = useState<Kind>('all');
  const [period, setPeriod] = useState(everyDay);
  const filter: EntryFilter = {
    ...rangeOf(period, now()),
    kind: kind === 'all' ? null : kind,
    search: text.trim(),
  };

  function clear() {
    setText('');
    setKind('all');
    setPeriod(everyDay);
  }

  return {
    isOpen,
    filter,
    clear,
    toggle() {
      clear();
      setOpen(!isOpen);
    },
    controls: (
      <Stack gap="sm">
        <TextField
          hideLabel
          icon={Search}
          label={t`Search names, notes and reasons`}
          placeholder={t`Name, note or reason`}
          enterKeyHint="search"
          testID="search"
          value={text}
          onChangeText={setText}
        />
        <Chips
          scroll
          label={t`Kind of entry`}
          options={kinds()}
          value={kind}
          onChange={setKind}
          testIDPrefix="kind"
        />
        <PeriodChoice value={period} onChange={setPeriod} />
      </Stack>
    ),
  };
}
