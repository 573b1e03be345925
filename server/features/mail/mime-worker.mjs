// Runs on a worker thread, which Node loads as it is, so this file is plain JavaScript.
import { compile } from 'html-to-text';
import PostalMime from 'postal-mime';
import { move, transferableSymbol, valueSymbol } from 'piscina';

const SNIPPET_LENGTH = 1000;
const HIDDEN = /display\s*:\s*none/i;
const limits = { maxDepth: 200 };
const skip = (selector) => ({ selector, format: 'skip' });
const cells = ['td', 'th', 'tr', 'table'].map((selector) => ({ selector, format: 'block' }));

const toText = compile({
  wordwrap: false,
  limits,
  selectors: [skip('img'), ...cells, { selector: 'a', options: { hideLinkHrefIfSameAsText: true } }],
});

const toSnippet = compile({
  wordwrap: false,
  limits,
  formatters: {
    shown: (element, walk, builder) =>
      HIDDEN.test(element.attribs.style) || builder.options.formatters.block(element, walk, builder, {}),
  },
  selectors: [
    ...['img', 'title', 'hr'].map(skip),
    ...cells,
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li'].map((selector) => ({
      selector,
      format: 'block',
    })),
    { selector: 'a', format: 'inline' },
    { selector: 'div[style]', format: 'shown' },
  ],
});

export const textOf = (html) => toText(html);

export async function read({ bytes, maxParts, maxHtmlLength }) {
  const { headers, text, html, ...mail } = await PostalMime.parse(bytes, { maxPartCount: maxParts });
  const opening = (html ? toSnippet(html.slice(0, maxHtmlLength)) : (text ?? '')).trimStart();
  const value = {
    ...mail,
    headerLines: undefined,
    // One more than the limit, so that the reader can tell that it was cut.
    html: html?.slice(0, maxHtmlLength + 1),
    text: text?.slice(0, maxHtmlLength + 1),
    opening: opening.slice(0, SNIPPET_LENGTH),
    fromHeaders: headers.filter(({ key }) => key === 'from').length,
  };
  const buffers = mail.attachments.map(({ content }) => content.buffer ?? content);
  return move({ [transferableSymbol]: [...new Set(buffers)], [valueSymbol]: value });
}
