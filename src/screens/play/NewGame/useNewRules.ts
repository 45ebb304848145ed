import { useState } from 'react';

import { areDefaults, prefillRules } from '../../../domain/game/prefill';
import type { Game } from '../../../domain/records/game';
import type { Group } from '../../../domain/records/people';
import { GAME_TYPES, type GameType } from '../../../domain/records/rules';
import { useMoney, useSettings } from '../../../state/queries/settings';
import { readForm, toForm, type RulesForm } from '../rulesForm';

type ByType<T> = Partial<Record<GameType, T>>;

/** A new game's type, stake and rules. Each type keeps what was typed for it. */
export function useNewRules(lastGames: Game[], group: Group | undefined) {
  const settings = useSettings();
  const money = useMoney();
  const [type, setType] = useState<GameType>(lastGames[0]?.type ?? GAME_TYPES[0]);
  const [edits, setEdits] = useState<ByType<Partial<RulesForm>>>({});
  const [ticks, setTicks] = useState<ByType<boolean>>({});

  const lastGame = lastGames.find((game) => game.type === type);
  const form = { ...toForm(prefillRules(type, { settings, group, lastGame })), ...edits[type] };
  const rules = readForm(type, form, money);
  // Read with no stake, so that a half-typed amount does not take the offer away.
  const houseRules = readForm(
    type,
    { ...form, buyIn: '', pointValue: '', welfareMode: 'none' },
    money,
  );
  const offersDefault = houseRules.ok && !areDefaults(type, houseRules.value, settings);

  return {
    type,
    setType,
    form,
    rules,
    houseRules: houseRules.ok ? houseRules.value : undefined,
    isChanged: Object.keys(edits).length > 0,
    onChange: (edit: Partial<RulesForm>) =>
      setEdits({ ...edits, [type]: { ...edits[type], ...edit } }),
    offersDefault,
    makesDefault: offersDefault && (ticks[type] ?? settings.defaults[type] === undefined),
    setMakesDefault: (isTicked: boolean) => setTicks({ ...ticks, [type]: isTicked }),
  };
}
