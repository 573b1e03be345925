import { htmlOfText } from '@eme/client/core/html-of-text';
import { findLinks } from '@eme/client/core/links';
import { tokensOf } from '@eme/client/features/mail/html/runs';
import { writtenHtmlOf } from '@eme/client/features/mail/html/written';
import { expect, test } from 'vitest';

test.each([
  ['Se «https://example.org/meny» nå', 'https://example.org/meny'],
  ['地图 https://example.org/map。明天见', 'https://example.org/map'],
  ['（https://example.org/a）、', 'https://example.org/a'],
  ['„https://example.org/a“ und', 'https://example.org/a'],
  ['‘https://example.org/a’', 'https://example.org/a'],
  ['https://example.org/a؟', 'https://example.org/a'],
  ['https://example.org/a…', 'https://example.org/a'],
  ['(https://example.org/a).', 'https://example.org/a'],
  ['https://example.org/blåbær.', 'https://example.org/blåbær'],
  ['https://example.org/wiki/Oslo–Bergen', 'https://example.org/wiki/Oslo–Bergen'],
  ['https://example.org?mail=a@example.org', 'https://example.org?mail=a@example.org'],
])('the link in %s is the same in a chat, a mail that is read and one that is written', (text, address) => {
  expect(findLinks(text).map(({ start, end, href }) => [text.slice(start, end), href])).toEqual([[address, address]]);
  const links = tokensOf([{ text, look: { marks: [] } }]).filter(({ type }) => type === 'link');
  expect(links).toMatchObject([{ href: address }]);
  expect(decodeURI(/href="([^"]*)"/.exec(writtenHtmlOf(htmlOfText(text)))[1])).toBe(address);
});

test.each(['https://bank.example@evil.example/x', 'javascript:alert(1)', 'file:///etc/hosts'])(
  '%s gets no link',
  (text) => expect(findLinks(text)).toEqual([]),
);
