import { toOneLine } from '@eme/protocol/core/text';
import { MAX_HTML_LENGTH, type MailBody } from '@eme/protocol/features/mail/model';
import type { Element, ElementContent } from 'hast';
import { toHtml } from 'hast-util-to-html';
import { findLinks } from '../../../core/links';
import { enclosed } from './enclose';
import { sanitised } from './sanitise';

const QUOTE_STYLE = 'margin:0 0 0 0.8ex;border-left:1px solid #ccc;padding-left:1ex';

const text = (value: string): ElementContent => ({ type: 'text', value });
const element = (tagName: string, children: ElementContent[] = [], properties = {}): Element => ({
  type: 'element',
  tagName,
  properties,
  children,
});
const is = (node: ElementContent | undefined, tagName: string): node is Element =>
  node?.type === 'element' && node.tagName === tagName;
const htmlOf = (nodes: ElementContent[]) => toHtml(nodes, { characterReferences: { useNamedReferences: true } });

/** Addresses are found as they are in a chat, so that one ends at the same place wherever it is written. */
function withLinks(typed: string) {
  const nodes: ElementContent[] = [];
  let at = 0;
  for (const { start, end, href, value } of findLinks(typed).filter(({ value }) => /@|\/\//.test(value))) {
    nodes.push(text(typed.slice(at, start)), element('a', [text(value)], { href }));
    at = end;
  }
  return [...nodes, text(typed.slice(at))];
}

/** HTML would drop the spaces that start a line, and make one of several. */
function asTyped(nodes: ElementContent[], { startsLine = true, isLink = false } = {}): ElementContent[] {
  return nodes.flatMap((node, index) => {
    const isFirst = index === 0 ? startsLine : is(nodes[index - 1], 'br');
    if (node.type === 'element')
      return { ...node, children: asTyped(node.children, { startsLine: isFirst, isLink: isLink || is(node, 'a') }) };
    const spaced = node.value
      .replace(/\t/g, '    ')
      .replace(isFirst ? /^ +| +(?= )/g : / +(?= )/g, (spaces) => '\u00a0'.repeat(spaces.length));
    return isLink ? text(spaced) : withLinks(spaced);
  });
}

/** To an editor each line is a paragraph, which mail programs would draw with gaps. So lines are joined with breaks. */
function joinLines(nodes: ElementContent[]): ElementContent[] {
  const blocks: ElementContent[] = [];
  let lines: Element | undefined;
  for (const node of nodes) {
    if (node.type !== 'element') {
      if (node.value.trim()) blocks.push(node);
    } else if (node.tagName === 'p' || node.tagName === 'br') {
      if (lines) lines.children.push(element('br'));
      else blocks.push((lines = element('div')));
      lines.children.push(...asTyped(node.children));
    } else {
      lines = undefined;
      const holdsLines = ['ul', 'ol'].includes(node.tagName) || node.children.some((child) => is(child, 'p'));
      const children = holdsLines ? joinLines(node.children) : asTyped(node.children);
      blocks.push({
        ...node,
        children: children.length === 1 && is(children[0], 'div') ? children[0].children : children,
      });
    }
  }
  return blocks;
}

/** What the editor holds, as it goes into a mail. No character of the text has a meaning of its own. */
export const writtenHtmlOf = (edited: string) => htmlOf(joinLines(sanitised(edited)));

function introOf(intro: string) {
  const lines = intro.split('\n').map((line) => text(toOneLine(line)));
  return element('p', lines.flatMap((line) => [element('br'), line]).slice(1));
}

function withoutAttachedPictures(node: ElementContent): ElementContent[] {
  if (node.type !== 'element') return [node];
  if (node.tagName === 'img' && String(node.properties.src).startsWith('cid:')) return [];
  return [{ ...node, children: node.children.flatMap(withoutAttachedPictures) }];
}

/** The quoted mail is sanitised, so that its styles cannot hide or change what is written above it. */
export function replyHtmlOf(written: string, intro: string, { html }: MailBody) {
  const quoted = sanitised(html).flatMap(withoutAttachedPictures);
  return written + htmlOf([introOf(intro), element('blockquote', quoted, { type: 'cite', style: QUOTE_STYLE })]);
}

/** The original comes last, with its own look. One that was cut short is attached whole, so it can be left out. */
export function forwardHtmlOf(written: string, intro: string, { html, clipped }: MailBody) {
  const above = written + htmlOf([introOf(intro)]);
  const whole = above + enclosed(html);
  return clipped && whole.length > MAX_HTML_LENGTH ? above : whole;
}
