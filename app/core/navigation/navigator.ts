import { CommonActions, createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import type { RouteName, Routes } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Destination<Name extends RouteName> = Routes[Name] extends undefined
  ? [name: Name]
  : [name: Name, params: Routes[Name]];

/** A notification can be tapped before there is anything to navigate in. */
let waiting: (() => void) | undefined;

function whenReady(move: () => void) {
  if (navigationRef.isReady()) move();
  else waiting = move;
}

export function onNavigationReady() {
  waiting?.();
  waiting = undefined;
}

/** Opens a screen on top. If one of that name is open already, it returns there, so a double tap opens one. */
export function goTo<Name extends RouteName>(...[name, params]: Destination<Name>) {
  whenReady(() => navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })));
}

/**
 * Makes the stack Home and this screen, whatever it was. Asking twice is the same as asking once,
 * however far apart, because a screen with the same `key` stays mounted.
 */
export function showOverHome<Name extends RouteName>(key: string, ...[name, params]: Destination<Name>) {
  whenReady(() =>
    navigationRef.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), { key, name, params }] }),
    ),
  );
}

export function goBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export const goHome = () => goTo('Home');
