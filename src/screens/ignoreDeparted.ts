import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** A form that was left while it saved must not then move whichever screen has taken its place. */
export const ignoreDeparted = <State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction: (state, action, options) =>
    action.source && !state.routes.some(({ key }) => key === action.source)
      ? state
      : router.getStateForAction(state, action, options),
});
