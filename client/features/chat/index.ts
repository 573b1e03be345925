export type { Annotation } from './annotations';
export type { ChatFeature } from './chat';
export type { Chats } from './chats';
export type { GroupChange } from './groups/groups';
export type { MessageKind, MessageKinds } from './kinds';
export * from './model';
export { storedMessageSchema } from './stored-items';
export { ITEMS_PER_PAGE, type LoggedItem } from './timelines';
export { timerKeyOf } from './timers';
