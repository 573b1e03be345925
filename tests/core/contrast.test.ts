import { expect, test } from 'vitest';
import { hex } from 'wcag-contrast';
import { PERSON_COLORS } from '../../app/core/theme/person-color';
import { createThemes } from '../../app/core/theme/themes';

/** Text that is not named `onX` for its ground `x`, with the grounds that it stands on. */
const GROUNDS = {
  text: ['page', 'card', 'inset', 'neutral', 'goldWash'],
  quiet: ['page', 'card', 'inset', 'goldWash'],
  goldText: ['page', 'card', 'inset', 'goldWash'],
  initials: PERSON_COLORS,
  ...Object.fromEntries(PERSON_COLORS.map((role) => [role, ['page', 'card', 'inset']])),
  placeholder: ['card'],
  error: ['page', 'card'],
  success: ['page', 'card'],
  gold: ['bar', 'barInset'],
  onBar: ['barInset'],
  onBarQuiet: ['barInset'],
};

test.each(Object.entries(createThemes(1)))('every text pair in the %s theme reaches 4.5', (_name, { colors }) => {
  const named = Object.keys(colors).flatMap((role) => {
    const [, first, rest] = /^on([A-Z])(\w*?)(Quiet)?$/.exec(role) ?? [];
    return first ? [[role, first.toLowerCase() + rest]] : [];
  });
  const pairs = [
    ...named,
    ...Object.entries(GROUNDS).flatMap(([role, grounds]) => grounds.map((ground) => [role, ground])),
  ];
  expect(pairs.filter(([role, ground]) => !(hex(colors[role], colors[ground]) >= 4.5))).toEqual([]);
});
