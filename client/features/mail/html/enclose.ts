import { hashedId } from '@eme/protocol/core/ids';
import { Parser } from 'htmlparser2';
import { scopedSheet } from './scope-sheet';

type Attributes = Record<string, string | undefined>;

const named = (names: string) => new Set(names.split(' '));

/** These speak for the whole document, or hold text that parsers disagree about. They go with all that is in them. */
const LEFT_OUT = named('base frameset iframe link meta noembed noframes script style template textarea title');
const PAGE = named('html body');
const UNWRAPPED = named('html head body noscript');
const VOID = named('area br col embed hr img input param source track wbr');
/** The frame is the only `article`, so no stray end tag can close it. */
const RENAMED = new Map([
  ['article', 'div'],
  ['plaintext', 'pre'],
  ['xmp', 'pre'],
]);
/** Nothing inside is drawn beyond it, however it is positioned. */
const FRAME_STYLE = 'position:relative;overflow:auto;contain:paint';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escaped = (text: string) => text.replace(/[&<>"]/g, (character) => ESCAPES[character] as string);

function startTag(name: string, attributes: Attributes) {
  const pairs = Object.entries(attributes).map(([key, value]) =>
    value !== undefined && /^[\w:-]+$/.test(key) ? ` ${key}="${escaped(value)}"` : '',
  );
  return `<${name}${pairs.join('')}>`;
}

function pageTag(name: string, { id, dir, lang, class: classes, bgcolor, text, background, style }: Attributes) {
  const styles = [
    bgcolor && `background-color:${bgcolor}`,
    background && `background-image:url(${JSON.stringify(background)})`,
    text && `color:${text}`,
    style,
  ];
  const look = { class: classes ? `${name} ${classes}` : name, style: styles.filter(Boolean).join(';') || undefined };
  return startTag('div', { id, dir, lang, ...look });
}

/** A whole mail as one part of another. It keeps its look, and can neither restyle nor cover what stands above it. */
export function enclosed(html: string) {
  // A mail that is forwarded twice has one scope inside another, so each has a name of its own.
  const name = `m${hashedId('forward', html).slice(0, 8)}`;
  const scope = { around: name, page: `${name}-page` };
  const sheets: { media?: string; text: string }[] = [];
  const leftOut: string[] = [];
  let page: Attributes = {};
  let content = '';
  new Parser({
    onopentag(tagName, attributes: Attributes) {
      if (tagName === 'style' && leftOut.length === 0) sheets.push({ media: attributes.media, text: '' });
      if (LEFT_OUT.has(tagName) || leftOut.length > 0) leftOut.push(tagName);
      else if (PAGE.has(tagName)) page = { ...page, ...attributes };
      else if (!UNWRAPPED.has(tagName)) content += startTag(RENAMED.get(tagName) ?? tagName, attributes);
    },
    ontext(text) {
      const sheet = sheets.at(-1);
      if (leftOut.length === 0) content += escaped(text);
      else if (sheet && leftOut[0] === 'style') sheet.text += text;
    },
    onclosetag(tagName) {
      if (leftOut.length > 0) leftOut.pop();
      else if (!UNWRAPPED.has(tagName) && !VOID.has(tagName)) content += `</${RENAMED.get(tagName) ?? tagName}>`;
    },
  }).end(html);

  // The sheets come first, since one inside an `svg` would be read by other rules.
  const styles = sheets.map(
    ({ media, text }) => `${startTag('style', { media })}${scopedSheet(text, scope).replace(/<\//g, '<\\/')}</style>`,
  );
  const mail = `<div class="${scope.around}">${pageTag(scope.page, page)}${content}</div></div>`;
  return `<article style="${FRAME_STYLE}">${styles.join('')}${mail}</article>`;
}
