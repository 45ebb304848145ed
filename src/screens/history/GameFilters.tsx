import type { I18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { allTime, PERIODS, rangeOf, type Period } from '../../domain/periods';
import { periodName, periodText } from '../../text/periods';
import { GAME_TYPES, type GameType } from '../../domain/records/rules';
import { gameTypeName } from '../../text/gameTypes';
import { now } from '../../state/clock';
import { Chips } from '../../ui/Choice';
import { memo } from '../../ui/language';
import { Inline, Stack } from '../../ui/Stack';
import { DateField } from '../shared/DateField';

interface ChoiceProps<T> {
  value: T;
  onChange: (value: T) => void;
}

export const PeriodChoice = memo(function PeriodChoice({ value, onChange }: ChoiceProps<Period>) {
  const [first, last] = value.days;
  const setDays = (...days: Period['days']) => onChange({ ...value, days });
  return (
    <>
      <Chips
        scroll
        label={t`Period`}
        options={PERIODS.map((preset) => ({ value: preset, label: periodName(preset) }))}
        value={value.preset}
        testIDPrefix="period"
        onChange={(preset) => onChange({ ...value, preset })}
      />
      {value.preset === 'custom' && (
        <Inline wrap align="flex-start">
          <DateField
            allowsFuture
            label={t({ message: 'From', context: 'first day' })}
            value={first}
            onChange={(day) => setDays(day, last)}
          />
          <DateField
            allowsFuture
            label={t({ message: 'To', context: 'last day' })}
            value={last}
            onChange={(day) => setDays(first, day)}
          />
        </Inline>
      )}
    </>
  );
});

const TypeChoice = memo(function TypeChoice(props: ChoiceProps<GameType | 'all'>) {
  const types = [
    { value: 'all' as const, label: t`All types` },
    ...GAME_TYPES.map((value) => ({ value, label: gameTypeName(value) })),
  ];
  return <Chips {...props} scroll label={t`Game type`} options={types} testIDPrefix="filter" />;
});

const everyDay = () => allTime(now());

/** The period and game type that History and Stats both filter by. */
export function useGameFilters() {
  const [period, setPeriod] = useState(everyDay);
  const [type, setType] = useState<GameType | 'all'>('all');
  const range = rangeOf(period, now());
  return {
    filter: { ...range, type: type === 'all' ? null : type },
    isSet: period.preset !== 'all' || type !== 'all',
    /** What is chosen, in words that hold on any later day. */
    words: (i18n?: I18n) => [
      periodText(period, now(), i18n),
      ...(type === 'all' ? [] : [gameTypeName(type, i18n)]),
    ],
    clear() {
      setPeriod(everyDay);
      setType('all');
    },
    controls: (
      <Stack gap="sm">
        <PeriodChoice value={period} onChange={setPeriod} />
        <TypeChoice value={type} onChange={setType} />
      </Stack>
    ),
  };
}
