import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { create } from 'zustand';
import { coverLastTap } from '@/components/second-tap';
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

/** The keys of the screens in the stack. */
export const useOpenKeys = create<string[]>(() => []);

export function onNavigationChange() {
  useOpenKeys.setState(navigationRef.getRootState()?.routes.map(({ key }) => key) ?? [], true);
  coverLastTap();
}

/** Whether the screen with this key is in the stack, so that a list beside it can mark its row. */
export const useIsOpen = (key: string) => useOpenKeys((keys) => keys.includes(key));

export const isOpen = (key: string) => useOpenKeys.getState().includes(key);

export function onNavigationReady() {
  onNavigationChange();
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
  showOver([], { key, name, params });
}

/** Like `showOverHome`, but the screen that is on top now stays in between, as it is, for Back to return to. */
export function showOverCurrent<Name extends RouteName>(key: string, ...[name, params]: Destination<Name>) {
  const current = navigationRef.getCurrentRoute()?.key;
  showOver(current && current !== key ? [current] : [], { key, name, params });
}

function showOver(keptKeys: string[], route: { key: string; name: string; params?: object }) {
  whenReady(() =>
    navigationRef.dispatch((state) => {
      const kept = state.routes.filter(({ key }, index) => index === 0 || keptKeys.includes(key));
      return CommonActions.reset({ ...state, index: kept.length, routes: [...kept, route] });
    }),
  );
}

/** Closes the screen with this key, and whatever lies on it, if it is open. */
export function closeScreen(key: string) {
  if (!isOpen(key)) return;
  navigationRef.dispatch((state) =>
    StackActions.pop(state.routes.length - state.routes.findIndex((route) => route.key === key)),
  );
}

export function goBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export const goHome = () => goTo('Home');
