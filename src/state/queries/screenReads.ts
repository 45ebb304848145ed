import { useNavigation, useRoute, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { notifyManager, type Query } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useSyncExternalStore } from 'react';

import { queryClient } from './client';

/** Whether a commit waits for this screen's reads: it is showing, or is the one to return to. */
export const IsInReach = createContext<() => boolean>(() => true);

const cache = queryClient.getQueryCache();

function subscribe(listener: () => void) {
  const notify = notifyManager.batchCalls(listener);
  return cache.subscribe(({ type }) => type === 'updated' && notify());
}

const isStaleOn = (isInReach: () => boolean) => (query: Query) =>
  query.isStaleByTime(Infinity) &&
  query.observers.some(({ options }) => options.enabled === isInReach);

/** A screen further down skips commits and catches up as it is uncovered. Hide it while `isBehind`. */
export function useScreenReads() {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const isInReach = useCallback(
    () =>
      navigation
        .getState()
        .routes.slice(-2)
        .some((route) => route.key === key),
    [navigation, key],
  );
  useEffect(() => {
    const catchUp = () =>
      void queryClient.refetchQueries(
        { predicate: isStaleOn(isInReach) },
        { cancelRefetch: false },
      );
    const stops = [
      navigation.addListener('focus', catchUp),
      // A swipe on iOS uncovers a screen before it has the focus.
      navigation.addListener('transitionStart', catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, isInReach]);
  const isBehind = useSyncExternalStore(subscribe, () =>
    cache
      .getAll()
      .filter(isStaleOn(isInReach))
      .some(({ state }) => state.status === 'success'),
  );
  return { isInReach, isBehind };
}
