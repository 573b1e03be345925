import type { Core } from './core/core';
import { createProfile } from './features/account/profile';
import { createChat } from './features/chat/chat';
import { People } from './features/people/people';
import { Relations } from './features/people/relations';

/** Puts the features of a signed-in device together. Each declares its tables and handlers as it is created. */
export function createSession(core: Core) {
  const people = new People(core);
  const relations = new Relations(core, people);
  const profile = createProfile(core, people);
  const chat = createChat(core, people, relations);
  return {
    core,
    people,
    relations,
    profile,
    chat,
  };
}

export type Session = ReturnType<typeof createSession>;
