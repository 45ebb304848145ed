import { useState } from 'react';

import { PERIODS, rangeOf, type Period } from '../../domain/periods';
import { GAME_TYPES, type GameType } from '../../domain/records/rules';
import { dateText } from '../../domain/reports/games';
import { GAME_TYPE_NAMES } from '../../domain/words';
import { now } from '../../state/device';
import { Chips } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Stack';
import { DateField } from './DateField';

const TYPES = [
  { value: 'all' as const, label: 'All types' },
  ...GAME_TYPES.map((value) => ({ value, label: GAME_TYPE_NAMES[value] })),
];

/** The period and game type that History and Stats both filter by. */
export function useGameFilters() {
  const [today] = useState(now);
  const [period, setPeriod] = useState<Period>({ preset: 'all', days: [today, today] });
  const [type, setType] = useState<GameType | 'all'>('all');
  const range = rangeOf(period, today);
  const [first, last] = period.days;
  return {
    filter: { ...range, type: type === 'all' ? null : type },
    title:
      period.preset === 'all' ? 'All time' : `${dateText(range.from)} to ${dateText(range.to)}`,
    controls: (
      <Stack gap="sm">
        <Chips
          scroll
          label="Period"
          options={PERIODS}
          value={period.preset}
          testIDPrefix="period"
          onChange={(preset) => setPeriod({ ...period, preset })}
        />
        {period.preset === 'custom' && (
          <Inline wrap>
            <DateField
              label="From"
              value={first}
              onChange={(day) => setPeriod({ ...period, days: [day, last] })}
            />
            <DateField
              label="To"
              value={last}
              onChange={(day) => setPeriod({ ...period, days: [first, day] })}
            />
          </Inline>
        )}
        <Chips
          scroll
          label="Game type"
          options={TYPES}
          value={type}
          testIDPrefix="filter"
          onChange={setType}
        />
      </Stack>
    ),
  };
}
