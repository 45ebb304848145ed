import { CommonActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';

import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** For an address that leads to nothing. */
export function Missing({ title, what }: { title: string; what: string }) {
  if (!useIsFocused()) return <Departing title={title} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        title={`This ${what} is not here`}
        message="It may have been deleted, or been part of the sample season, which is not kept."
      />
    </Screen>
  );
}

interface Props {
  title: string;
  /** Called in place of going back, if the screen is the one on top. */
  onTop?: () => void;
}

/** Takes a screen that has lost its purpose off the stack, so that Back never lands on it. */
export function Departing({ title, onTop }: Props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  // The action that ended it may have somewhere to go, and goes first.
  const leave = useWhenFresh(() => {
    if (onTop && navigation.isFocused()) return onTop();
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });
  useEffect(leave, [leave]);
  return <Screen title={title} />;
}
