import { useRoute } from '@react-navigation/native';

/** Each screen's parameters. Features add theirs to this interface in their `feature.ts`. */
export interface Routes {
  Home: undefined;
}

export type RouteName = keyof Routes;

export const useRouteParams = <Name extends RouteName>() => useRoute().params as Routes[Name];
