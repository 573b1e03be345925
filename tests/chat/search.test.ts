import { filterOf, filterTestFor } from '@eme/client/features/chat/text-filter';
import { timedId } from '@eme/protocol/core/ids';
import { hasAllWords, matchesPerson, searchWordsOf } from '@eme/protocol/core/search';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadSnapshot } from '../releases/snapshot';
import { unwrap, type Device } from '../support/device';
import { createWorld, eventually, twoFriends } from '../support/setup';

async function search(device: Device, query: string) {
  let found = [];
  unwrap(await device.session.chat.search(query, undefined, (hits) => Boolean((found = hits))));
  return found.map(({ message }) => message.content.text);
}

const pagesWith = (device: Device, word: string) => device.session.chat.searchIndex.pagesWith([word]);

function merge(device: Device, chatId: string, texts: Record<number, string>) {
  const messages = Object.entries(texts).map(([seq, text]) => {
    const [id, senderId] = [timedId(Number(seq), randomBytes), device.id];
    const content = { kind: 'text', text };
    return { type: 'message', key: messageKeyOf(senderId, id), id, senderId, seq: +seq, at: +seq, content } as const;
  });
  return device.core.store.transact((tx) => device.session.chat.mergeHistory(tx, chatId, messages));
}

test.each([
  ['brod', 'Ferskt brød'],
  ['BRØD', 'brod'],
  ['WEISS', 'Weiß'],
  ['blabaer', 'Blåbær'],
  ['lodz', 'Łódź'],
  ['ISTANBUL diyarbakir', 'İstanbul, Diyarbakır'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['ΟΔΟΣΤ', 'οδόστρωμα'],
  ['елка', 'Ёлка'],
  ['tieng viet', 'Tiếng Việt'],
  ['שלום', 'שָׁלוֹם'],
  ['احمد', 'أَحْمَد'],
  ['東京', '明日東京へ'],
  ['カタ', 'ｶﾀｶﾅ'],
  ["it's", 'it’s'],
  ['❤', '❤️'],
])('"%s" finds "%s", also through the index', (query, text) => {
  expect(hasAllWords(text, searchWordsOf(query))).toBe(true);
  expect(filterTestFor(searchWordsOf(query))(filterOf(searchWordsOf(text)))).toBe(true);
});

test.each([
  ['하', '한'],
  ['कल', 'काल'],
  ['мир', 'mir'],
])('"%s" does not find "%s", which has other letters', (query, text) => {
  expect(hasAllWords(text, searchWordsOf(query))).toBe(false);
});

test('a name is found from the start of any part, alike on the server and on the device', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const names = { kari_b: 'Kari Berg-Lunde', sean: "Seán O'Brien", taro: '山田太郎', jw: 'Jørn Weiß' };
  const people = await Promise.all(Object.entries(names).map(([handle, name]) => world.signUp(name, handle)));
  const expected = {
    lunde: ['kari_b'],
    'berg lunde': ['kari_b'],
    'Berg-L': ['kari_b'],
    '@kari_': ['kari_b'],
    brien: ['sean'],
    'o’brien': ['sean'],
    太郎: ['taro'],
    'jorn WEISS': ['jw'],
    unde: [],
    '-': [],
  };
  for (const [query, handles] of Object.entries(expected)) {
    const onServer = unwrap(await ada.session.people.search(query));
    const onDevice = people.map(({ person }) => person).filter((person) => matchesPerson(person, query));
    for (const found of [onServer, onDevice])
      expect(
        found.map(({ handle }) => handle),
        query,
      ).toEqual(handles);
  }
});

test('the names that 0.1.0 stored for search are folded again', async () => {
  const world = await createWorld();
  const [ada, kari] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Kari Bø-Lunde')]);
  await world.db.deleteFrom('searchTerms').where('userId', '=', kari.id).execute();
  await world.db.insertInto('searchTerms').values({ userId: kari.id, term: 'bø-lunde' }).execute();
  await (world.db as any).deleteFrom('kysely_migration').where('name', '=', 'people-search-001').execute();
  await world.restartServer();
  await ada.reconnect();
  expect(unwrap(await ada.session.people.search('lunde')).map(({ id }) => id)).toEqual([kari.id]);
});

test('messages that 0.1.0 stored are indexed and found', async () => {
  const world = await createWorld({ DATABASE_URL: '' });
  const [ada] = await loadSnapshot(world, 'tests/releases/0.1.0.json.gz');
  await ada.session.chat.searchIndex.build();
  expect(await search(ada, 'WAITING server')).toEqual(['waiting on the server']);
});

test('a rare word costs one page, and is still found after older history has shifted it', async () => {
  const { ada, chatId } = await twoFriends();
  const filler = (from: number, to: number) =>
    Object.fromEntries(Array.from({ length: to - from }, (_, index) => [from + index, `see you ${from + index}`]));
  await merge(ada, chatId, { 1: 'a xylophone', ...filler(200, 700) });
  await ada.session.chat.searchIndex.build();
  expect(await pagesWith(ada, 'xylophone')).toHaveLength(1);

  await merge(ada, chatId, filler(2, 200));
  expect(await search(ada, 'lophon')).toEqual(['a xylophone']);
  await ada.session.chat.searchIndex.build();
  await ada.restart();
  expect([await search(ada, 'lophon'), (await search(ada, 'see')).length]).toEqual([['a xylophone'], 200]);
});

test('a deletion takes its words out of the index in the same write, and the disk never shows a word', async () => {
  const { ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'a xylophone');
  await bo.message(chatId, 'a xylophone');
  const storedFilters = () =>
    bo.core.store.transact(async (tx) => {
      const records = await Promise.all(Array.from({ length: 64 }, (_, n) => tx.get(`search-filters/${n}`)));
      return records.flatMap((record) => Object.values(record ?? {}));
    });
  await bo.session.chat.searchIndex.build();
  expect(await storedFilters()).toHaveLength(1);
  expect(JSON.stringify([...bo.disk.stores.values()].map((store) => [...store]))).not.toMatch(/xylo/);

  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'a xylophone')));
  await eventually(() => bo.texts(chatId)).toEqual([]);
  expect([await storedFilters(), await search(bo, 'xylophone')]).toEqual([[], []]);
});
