// Runs on a worker thread, which Node loads as it is, so this file is plain JavaScript.
import { TZDate } from '@date-fns/tz';
import { compile } from 'html-to-text';
import ICAL from 'ical.js';
import PostalMime from 'postal-mime';

const SNIPPET_LENGTH = 1000;
const HIDDEN = /display\s*:\s*none/i;
const STRUCK_OUT = /line-through/i;
const limits = { maxDepth: 200 };
const skip = (selector) => ({ selector, format: 'skip' });
const cells = ['td', 'th', 'tr', 'table'].map((selector) => ({ selector, format: 'block' }));

/** Without the mark, the price 19<sup>99</sup> would read as 1999. */
const RAISED = { selector: 'sup', format: 'inlineSurround', options: { prefix: '^', suffix: '' } };

const toText = compile({
  wordwrap: false,
  limits,
  selectors: [skip('img'), RAISED, ...cells, { selector: 'a', options: { hideLinkHrefIfSameAsText: true } }],
});

const toSnippet = compile({
  wordwrap: false,
  limits,
  formatters: {
    current: (element, walk, builder) =>
      HIDDEN.test(element.attribs.style) || STRUCK_OUT.test(element.attribs.style) || walk(element.children, builder),
    shown: (element, walk, builder) =>
      HIDDEN.test(element.attribs.style) || builder.options.formatters.block(element, walk, builder, {}),
  },
  selectors: [
    // A snippet cannot strike a price out, so it leaves it out.
    ...['img', 'title', 'hr', 's', 'strike', 'del'].map(skip),
    RAISED,
    { selector: 'span[style]', format: 'current' },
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

export const openingOf = (html) => toSnippet(html).trimStart().slice(0, SNIPPET_LENGTH);

export async function readHeader(bytes) {
  const { headers, from, to, cc, replyTo, subject, date, messageId, inReplyTo, references } =
    await PostalMime.parse(bytes);
  const fromHeaders = headers.filter(({ key }) => key === 'from').length;
  return { from, to, cc, replyTo, subject, date, messageId, inReplyTo, references, fromHeaders };
}

/** The text of a single part, out of its transfer encoding and its character set. */
export async function readText(bytes) {
  const { text, html, attachments } = await PostalMime.parse(bytes);
  return html ?? text ?? new TextDecoder().decode(attachments[0]?.content);
}

/** A zone that the file does not define may still be one that we know by its name. */
function momentOf(time, zoneName) {
  if (time.isDate) return time.toString();
  if (time.zone !== ICAL.Timezone.localTimezone) return time.toJSDate().toISOString();
  const { year, month, day, hour, minute, second } = time;
  const instant = zoneName ? Number(new TZDate(year, month - 1, day, hour, minute, second, zoneName)) : NaN;
  return Number.isNaN(instant) ? time.toString() : new Date(instant).toISOString();
}

export function readInvitation(text) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent');
  // The others are changes to single days of a series.
  const component = events.find((each) => !each.hasProperty('recurrence-id')) ?? events[0];
  if (!component) return undefined;
  const event = new ICAL.Event(component, { exceptions: [] });
  const zoneOf = (name) => component.getFirstProperty(name)?.getParameter('tzid');
  const method = calendar.getFirstPropertyValue('method')?.toUpperCase();
  const start = event.startDate ? momentOf(event.startDate, zoneOf('dtstart')) : undefined;
  return {
    title: event.summary ?? '',
    start,
    end: start && momentOf(event.endDate, zoneOf('dtend') ?? zoneOf('dtstart')),
    unknownZone: start?.includes('T') && !start.endsWith('Z') ? zoneOf('dtstart') : undefined,
    repeats: event.isRecurring(),
    place: event.location ?? '',
    description: event.description ?? '',
    organiser: event.organizer?.replace(/^mailto:/i, '') ?? '',
    organiserName: component.getFirstProperty('organizer')?.getParameter('cn') ?? '',
    isCancelled: method === 'CANCEL' || component.getFirstPropertyValue('status')?.toUpperCase() === 'CANCELLED',
  };
}
