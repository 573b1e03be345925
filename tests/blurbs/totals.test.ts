import { randomBytes } from 'node:crypto';
import { fromBase64 } from '@eme/protocol/core/bytes';
import { chunk } from '@eme/protocol/core/collections';
import { randomId } from '@eme/protocol/core/ids';
import { openTotals, sealTotals } from '@eme/protocol/features/blurbs/totals';
import { MAX_PREVIEW_BYTES } from '@eme/protocol/features/media/file';
import { MAX_FRIENDS } from '@eme/protocol/features/people/api';
import { expect, test } from 'vitest';
import { eventually, twoFriends } from '../support/setup';
import { ALL, pictureOf } from './support';

const secretsOf = (count: number) => Array.from({ length: count }, () => randomId(randomBytes));
const boxesIn = ({ boxes }) => chunk([...fromBase64(boxes)], 12);

test("each voter's secret opens the totals, and no other secret does", () => {
  const secrets = secretsOf(300);
  const sealed = sealTotals([0, 299, 1], secrets);
  for (const secret of secrets) expect(openTotals(sealed, 3, [secret])).toEqual([0, 299, 1]);
  expect(openTotals(sealed, 3, secretsOf(20))).toBeUndefined();
});

test('the same votes give the same boxes in any order, and other votes share no box with them', () => {
  const secrets = secretsOf(3);
  const sealed = sealTotals([1, 2], secrets);
  expect(sealTotals([1, 2], secrets.toReversed())).toEqual(sealed);
  const others = [sealTotals([2, 1], secrets), sealTotals([1, 2], [...secrets.slice(1), ...secretsOf(1)])];
  const starts = [sealed, ...others].flatMap(boxesIn).map((box) => box.slice(0, 4).join());
  expect(new Set(starts).size).toBe(3 * 16);
});

test('3 votes take as much room as 16', () => {
  expect(sealTotals([1, 2], secretsOf(3)).boxes.length).toBe(sealTotals([8, 8], secretsOf(16)).boxes.length);
});

test('the totals for a full friends list fit in a blurb with the longest text, choices and preview', async () => {
  const { ada, bo } = await twoFriends();
  const family = '👨‍👩‍👧‍👦';
  const poll = { choices: [...'abcd'].map((letter) => family.repeat(29) + letter) };
  const blurb = await ada.post(family.repeat(120), ALL, { poll, picture: await pictureOf(ada, 'a view') });
  const { picture } = blurb.content;
  const secrets = secretsOf(MAX_FRIENDS);
  const content = {
    ...blurb.content,
    picture: { ...picture, file: { ...picture.file, preview: randomBytes(MAX_PREVIEW_BYTES).toString('base64') } },
    tally: { goingIds: [], goingCount: 0, maybeCount: 0, sealedTotals: sealTotals([0, 0, 0, MAX_FRIENDS], secrets) },
  };
  const { id, slot, expiresAt } = blurb;
  await ada.core.states.overwrite({ id, slot, expiresAt, content, replaces: 0, userIds: [bo.id] });

  const sealed = () => bo.blurbs.feed.blurbOf(ada.id)?.content.tally?.sealedTotals;
  await eventually(sealed).toBeDefined();
  expect(openTotals(sealed(), 4, secrets.slice(-1))).toEqual([0, 0, 0, MAX_FRIENDS]);
});
