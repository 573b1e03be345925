import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteName } from './routes';

/** Gives a screen an address in the browser, `/?<query>=<id>`. The browser's history keeps it, so it must name nobody. */
export interface ScreenAddress {
  query: string;
  screen: RouteName;
  /** The screen's parameter that holds the id. */
  param: string;
  /** The screen's key in the stack. */
  keyOf: (id: string) => string;
}

/** The browser's Back button works on every screen. One with no address keeps that of the screen under it. */
export const linkingFor = (addresses: ScreenAddress[]): LinkingOptions<ParamListBase> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState({ routes }) {
    const paths = routes.flatMap(({ name, params }) =>
      addresses
        .filter(({ screen }) => screen === name)
        .map(({ query, param }) => `/?${query}=${encodeURIComponent((params as Record<string, string>)[param] ?? '')}`),
    );
    return paths.at(-1) ?? '/';
  },
  getStateFromPath(path) {
    const given = new URLSearchParams(path.split('?')[1]);
    const [route] = addresses.flatMap(({ query, screen, param, keyOf }) => {
      const id = given.get(query);
      return id ? { key: keyOf(id), name: screen, params: { [param]: id } } : [];
    });
    return route && { index: 1, routes: [{ name: 'Home' }, route] };
  },
  // An address stands for the whole stack.
  getActionFromState: () => undefined,
});
