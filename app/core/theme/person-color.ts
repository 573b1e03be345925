import type { ColorRole } from './themes';

export const PERSON_COLORS = [
  'person1',
  'person2',
  'person3',
  'person4',
  'person5',
  'person6',
  'person7',
  'person8',
] as const satisfies ColorRole[];

/** The same for one person on every device. `id` is a user's id, or else a mail address or a guest's name. */
export function personColorOf(id: string): ColorRole {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return PERSON_COLORS[sum % PERSON_COLORS.length] as ColorRole;
}
