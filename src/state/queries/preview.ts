import type { Previewable } from '../../actions/context';
import { preview } from '../../actions/preview';
import { now } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { defineRead, useRead } from './useRead';

/** A read's arguments must survive JSON, so an action goes by its place in here. */
const actions: Previewable<never>[] = [];

const previewRead = defineRead({
  followsClock: true,
  run: async (db, place: number, input: unknown) =>
    input === null ? undefined : preview({ db, now, newId }, actions[place]!, input as never),
});

const placeOf = (action: Previewable<never>) =>
  actions.includes(action) ? actions.indexOf(action) : actions.push(action) - 1;

/** What an action would do with this input, or its refusal. Undefined while it loads, or with null. */
export const usePreview = <Input>(action: Previewable<Input>, input: NoInfer<Input> | null) =>
  useRead(previewRead, placeOf(action), input);
