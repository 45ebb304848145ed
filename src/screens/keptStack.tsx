import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { cloneElement, useState, type ComponentProps } from 'react';

import { Flap } from '../ui/Flap';
import type { RouteName, Routes } from './routes';

const PAD: RouteName = 'AddRound';

/**
 * The native stack, but for Add Round. That is a route like any other, with its address and its
 * Back, but it is drawn over the stack and stays mounted from one round to the next.
 */
function KeptStackView({ state, ...stack }: ComponentProps<typeof NativeStackView>) {
  const routes = state.routes.filter(({ name }) => name !== PAD);
  const top = stack.descriptors[state.routes.at(-1)!.key]!;
  const isOpen = top.route.name === PAD;

  const [kept, setKept] = useState<{ pad: typeof top; underKey?: string }>();
  // Only the top two screens are kept fresh, and a closed pad's figures are those of the one under it.
  const isFresh = isOpen || state.routes.slice(-2).some(({ key }) => key === kept?.underKey);
  if (isOpen && kept?.pad !== top) setKept({ pad: top, underKey: routes.at(-1)?.key });
  if (kept && !isFresh) setKept(undefined);

  return (
    // Each route has a key of its own, which would mount it anew.
    <Flap
      isOpen={isOpen}
      onBack={() => top.navigation.goBack()}
      flap={kept && cloneElement(kept.pad.render(), { key: PAD })}
    >
      <NativeStackView {...stack} state={{ ...state, routes, index: routes.length - 1 }} />
    </Flap>
  );
}

function KeptStack(props: NativeStackNavigatorProps) {
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  return render(<KeptStackView {...{ state, descriptors, navigation, describe }} />);
}

export const Stack: ReturnType<typeof createNativeStackNavigator<Routes>> =
  createNavigatorFactory(KeptStack)();
