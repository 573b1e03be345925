import { toOneLine } from '@eme/protocol/core/text';
import type { ElementContent } from 'hast';
import { toHtml } from 'hast-util-to-html';
import MarkdownIt from 'markdown-it';
import { findLinks, isSafeLink } from '../../../core/links';
import { sanitised } from './sanitise';

// Only the marks of the formatting bar mean anything. The rest, HTML included, stays text.
const formatter = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'emphasis',
  'list',
  'link',
  'linkify',
  'newline',
]);
formatter.validateLink = isSafeLink;

// Addresses are found as they are in a chat, so that one ends at the same place wherever it is written.
const addressesIn = (text: string) =>
  findLinks(text)
    .filter(({ value }) => /@|\/\//.test(value))
    .map(({ start, end, href, value }) => {
      return { schema: href.slice(0, href.indexOf(':') + 1), index: start, lastIndex: end, text: value, url: href };
    });
Object.assign(formatter.linkify, {
  test: (text: string) => addressesIn(text).length > 0,
  match: addressesIn,
  matchAtStart: (text: string) => addressesIn(text.split(/\s/, 1)[0] ?? '').find(({ index }) => index === 0),
});

/** Underscores are never marks, and nor is a star between two digits, as in 2*3*4. */
formatter.inline.ruler.before('emphasis', 'plain', (state, isSilent) => {
  const around = state.src.charAt(state.pos - 1) + state.src.slice(state.pos, state.pos + 2);
  if (state.src[state.pos] !== '_' && !/^\d\*\d$/.test(around)) return false;
  if (!isSilent) state.pending += state.src.charAt(state.pos);
  state.pos += 1;
  return true;
});

export const htmlOfFormatted = (text: string) => formatter.render(text);

const QUOTE_STYLE = 'margin:0 0 0 0.8ex;border-left:1px solid #ccc;padding-left:1ex';

function withoutAttachedPictures(node: ElementContent): ElementContent[] {
  if (node.type !== 'element') return [node];
  if (node.tagName === 'img' && String(node.properties.src).startsWith('cid:')) return [];
  return [{ ...node, children: node.children.flatMap(withoutAttachedPictures) }];
}

/** The quoted mail is sanitised, so that its styles cannot hide or change what is written above it. */
export function quotedHtmlOf(html: string, intro: string, { keepAttachedPictures }: { keepAttachedPictures: boolean }) {
  const lines = intro.split('\n').map((line) => formatter.utils.escapeHtml(toOneLine(line)));
  const nodes = sanitised(html);
  const quoted = toHtml(keepAttachedPictures ? nodes : nodes.flatMap(withoutAttachedPictures));
  return `<p>${lines.join('<br>')}</p><blockquote type="cite" style="${QUOTE_STYLE}">${quoted}</blockquote>`;
}
