import { htmlOfText } from '../../core/html-of-text';
import { EMPTY_DRAFT, type MailDraft } from './draft';

function decoded(text: string) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The draft that a `mailto:` link asks for (RFC 6068), where a plus is never a space. Other fields are left out. */
export function draftOfMailto(link: string): MailDraft | undefined {
  const [, path, query = ''] = /^mailto:([^?#]*)(?:\?([^#]*))?/i.exec(link) ?? [];
  if (path === undefined) return undefined;
  const fields = [`to=${path}`, ...query.split('&')].map((field) => /^([^=]*)=(.+)$/s.exec(field) ?? []);
  const valuesOf = (wanted: string) =>
    fields.filter(([, name]) => name?.toLowerCase() === wanted).map(([, , value = '']) => decoded(value));
  return {
    ...EMPTY_DRAFT,
    to: valuesOf('to').join(', '),
    cc: valuesOf('cc').join(', '),
    subject: valuesOf('subject')[0] ?? '',
    html: htmlOfText(valuesOf('body')[0] ?? ''),
  };
}
