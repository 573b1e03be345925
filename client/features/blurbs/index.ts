export type { Blurb, BlurbAlert, Feed } from './feed';
