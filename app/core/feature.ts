import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { ScreenAddress } from './navigation/addresses';
import type { RouteName } from './navigation/routes';

type Screens = Partial<Record<RouteName, ComponentType>>;

export interface HomeTab {
  icon: LucideIcon;
  useLabel: () => string;
  useBadge: () => number;
  /** Draws its own `TopBar`. */
  Content: ComponentType;
  /** In a wide window, it wraps or stands in for the pane that says that nothing is open. */
  Beside?: ComponentType<{ children: ReactNode }>;
}

/**
 * What a feature adds to the app. Parts of the same kind appear in the order of `features/index.ts`.
 * A feature whose screens show something of a higher one adds a slot to this interface, in its `slots.ts`.
 */
export interface AppFeature {
  screens?: Screens;
  /** Read from a feature's `signed-out.ts`, which a browser loads first. */
  signedOutScreens?: Screens;
  tab?: HomeTab;
  address?: ScreenAddress;
  /** Gives the way to open a link inside the app, if it is one that this feature opens. */
  openerOf?: (href: string) => (() => void) | undefined;
  /** A ruled group in the menu. */
  MenuGroup?: ComponentType<{ close: () => void }>;
  /** Cards on the Profile and Settings screens. */
  ProfileSection?: ComponentType;
  SettingsSection?: ComponentType;
  /** A bar across the top of the window, over whichever screen is open. */
  WindowBar?: ComponentType;
  /** Mounted above every screen for as long as someone is signed in. */
  Overlay?: ComponentType;
}

export const FeaturesContext = createContext<AppFeature[]>([]);

export function useFeatureParts<Part extends keyof AppFeature>(part: Part) {
  return use(FeaturesContext)
    .map((feature) => feature[part])
    .filter((found) => found !== undefined);
}
