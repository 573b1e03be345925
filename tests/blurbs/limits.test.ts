import { existsSync, readFileSync } from 'node:fs';
import { countCharacters, emojiSchema, splitAtHandles } from '@eme/protocol/core/text';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { blurbTextSchema } from '@eme/protocol/features/blurbs/content';
import { beforeEach, describe, expect, test } from 'vitest';
import { textInBlurbLink } from '@eme/protocol/features/blurbs/link';
import { unwrap } from '../support/device';
import { codeOf, twoFriends } from '../support/setup';
import { until } from '../support/until';

const UNICODE = '../shared/data/unicode';
const FAMILY = '👨‍👩‍👧‍👦';
const ALL = { kind: 'all', ids: [] };

const casesIn = (file: string) =>
  readFileSync(`${UNICODE}/${file}`, 'utf8')
    .split('\n')
    .map((line) => line.split('#')[0].trim())
    .filter(Boolean);
const textOf = (codePoints: string) =>
  String.fromCodePoint(...codePoints.match(/[0-9A-F]{4,6}/g).map((hex) => parseInt(hex, 16)));

describe("Unicode's own test files", () => {
  beforeEach(({ skip }) => skip(!existsSync(UNICODE), `It needs them in ${UNICODE}.`));

  test('counting agrees with every grapheme break case', () => {
    const cases = casesIn('GraphemeBreakTest.txt');
    expect(cases).toHaveLength(766);
    expect(cases.filter((line) => countCharacters(textOf(line)) !== line.split('÷').length - 2)).toEqual([]);
  });

  test('every emoji counts as one and can be a reaction, and any 120 of them fit', () => {
    const all = casesIn('emoji-test.txt').map((line) => textOf(line.split(';')[0]));
    expect(all).toHaveLength(5225);
    expect(all.filter((emoji) => !emojiSchema.safeParse(emoji).success)).toEqual([]);
    const longest = all.reduce((a, b) => (b.length > a.length ? b : a));
    expect(blurbTextSchema.safeParse(longest.repeat(120)).success).toBe(true);
  });
});

describe('limits', () => {
  test('119 letters and a family emoji post; one more, blank text and a pile of marks are refused, and the draft is kept', async () => {
    const { ada, bo } = await twoFriends();
    const full = 'a'.repeat(119) + FAMILY;
    await ada.blurbs.drafts.save({ text: `${full}!`, color: 'sky' });
    for (const [text, reason] of [
      [`${full}!`, 'too_long'],
      [' \n\u200b', 'required'],
      ['a' + '\u0301'.repeat(100), 'too_long'],
    ]) {
      expect(await ada.blurbs.own.post({ text, color: 'sky', audience: ALL })).toMatchObject({
        problem: { code: 'invalid', fields: { text: reason } },
      });
    }
    expect(ada.blurbs.drafts.current.get().text).toBe(`${full}!`);
    for (const [typed, shown] of [
      [full, full],
      [FAMILY.repeat(120), FAMILY.repeat(120)],
      [' two\r\nlines ', 'two lines'],
    ]) {
      await ada.post(typed);
      await until(() => bo.blurbText(ada) === shown);
    }
  });

  test('the server refuses a late deadline, a wrap for a stranger, an oversized envelope and a fourth blurb', async () => {
    const { world, ada, bo } = await twoFriends();
    const stranger = await world.signUp('Cy Dahl');
    const write = (change) =>
      codeOf(
        ada.core.states.write({
          slot: 'blurb',
          replaces: 0,
          content: {},
          userIds: [bo.id],
          expiresAt: world.now() + DAY,
          ...change,
        }),
      );
    expect(await write({ expiresAt: world.now() + DAY + HOUR })).toBe('clock_wrong');
    expect(await write({ expiresAt: undefined })).toBe('invalid');
    expect(await write({ userIds: [bo.id, stranger.id] })).toBe('not_a_friend');
    expect(await write({ content: 'x'.repeat(140_000) })).toBe('too_large');
    expect(await write({ slot: 'mood', content: 'x'.repeat(40_000) })).toBe('too_large');
    expect(await write({ slot: `blurb-response:${bo.id}` })).toBe('not_found');
    expect(await write({ slot: 'blurb:second' })).toBe('not_found');
    for (const slot of ['blurb-seen:1', `blurb-copies:${ada.core.deviceId}`])
      expect(await write({ slot })).toBe('forbidden');
    for (const digit of '123') expect(await write({ slot: `blurb:${digit.repeat(32)}` })).toBeUndefined();
    expect(await write({})).toBe('blurb_limit');
  });

  test('a reader checks the limits again, since the server cannot', async () => {
    const { world, ada, bo } = await twoFriends();
    await ada.post('honest');
    await until(() => bo.blurbText(ada));
    const { id, slot, content, expiresAt } = ada.blurbs.feed.blurbOf(ada.id);
    const forge = (change) =>
      ada.core.sealer.seal({
        header: { class: 'blurb', scope: slot, id, revision: world.now() + 1000, expiresAt, ...change.header },
        content: { ...content, ...change.content },
        userIds: [bo.id],
      });
    for (const change of [{ content: { text: 'x'.repeat(121) } }, { header: { expiresAt: expiresAt + DAY } }]) {
      world.advance(5000);
      const { envelope } = await forge(change);
      const update = {
        ownerId: ada.id,
        slot,
        revision: envelope.header.revision,
        delivery: { ...envelope, wrap: envelope.wraps[0] },
      };
      await bo.core.states.prepareToOpen([update]);
      await bo.core.store.transact((tx) => bo.blurbs.tables.blurbs.receive(tx, update));
      expect(bo.blurbs.tables.blurbs.rowOf(ada.id, slot)).toMatchObject({
        revision: update.revision,
        value: undefined,
      });
    }
    unwrap(await ada.blurbs.mood.set({ emoji: '🙂', label: 'x'.repeat(40) }));
    expect(await codeOf(ada.blurbs.mood.set({ emoji: '🙂', label: 'x'.repeat(41) }))).toBe('invalid');
  });
});

test.each([
  ['see https://example.org/@bob/post', []],
  ['example.org/@bob and mastodon.social/?by=@bob', []],
  ['@bo/@cy, (@dina.moe): x@bo', ['bo', 'cy', 'dina.moe']],
  ['https://example.org/@bob with @bob', ['bob']],
])('an @ inside a link mentions nobody: %s', (text, handles) => {
  const pieces = splitAtHandles(text);
  expect(pieces.filter((_piece, index) => index % 2 === 1)).toEqual(handles);
  expect(pieces.map((piece, index) => (index % 2 === 1 ? `@${piece}` : piece)).join('')).toBe(text);
});

test.each([
  ['https://chat.example.org/#blurb=Now%20playing%20%F0%9F%8E%B7', 'Now playing 🎷'],
  ['eme://blurb#100% #1 %E0', '100% #1 %E0'],
  ['https://chat.example.org/?blurb=sent%20to%20the%20server', undefined],
  ['https://chat.example.org/#blurb=', undefined],
])("a sister app's link carries its text in the fragment: %s", (url, text) => {
  expect(textInBlurbLink(url)).toBe(text);
});
