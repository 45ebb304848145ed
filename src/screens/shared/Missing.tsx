import { msg, t } from '@lingui/core/macro';
import { CommonActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';

import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { appI18n } from '../../text/i18n';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

const NOT_HERE = {
  game: msg`This game is not here`,
  round: msg`This round is not here`,
  night: msg`This night is not here`,
  player: msg`This player is not here`,
};

/** For an address that leads to nothing. */
export function Missing({ title, what }: { title: string; what: keyof typeof NOT_HERE }) {
  if (!useIsFocused()) return <Departing title={title} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        title={appI18n._(NOT_HERE[what])}
        message={t`It may be in another book, have been deleted, or have been part of the sample season, which is not kept.`}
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
