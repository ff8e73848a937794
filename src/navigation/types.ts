import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Permission } from '../api/generated/api.schemas';
import type { RouteParams } from './routes';
import type { ScreenLoader } from './screenLoader';

export type RouteName = keyof RouteParams;

/** A route that opens without parameters, so the menu can link to it. */
export type SectionName = { [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never }[RouteName];

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export interface RouteDefinition<Props = never> {
  /** The URL path without its leading slash. Parameters that it does not name go in the query string. */
  path: string;
  /** The query parameters without which a URL is not found. */
  requiredParams?: readonly string[];
  /** The browser tab's title. */
  title: string;
  /** Imports the module whose default export is the screen. */
  load: ScreenLoader<Props>;
  /** The member needs one of these. Without any, every member can open the screen. */
  permissions?: readonly Permission[];
  /** The menu's screen that Back leads to when this one is opened from a URL. */
  parent?: SectionName;
  /** For forms and records, which pin their own actions at the bottom. */
  hidesTabBar?: boolean;
}

/** A URL holds only text, so every parameter is a string. */
type UrlParams = Record<string, string | undefined> | undefined;

export type AreaRoutes<Params extends Record<string, UrlParams>> = {
  [Name in keyof Params]: RouteDefinition<RouteProps<Name & RouteName>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
