import type { ShownBody } from '@eme/client/features/mail/shown-body';

/** What a reader gets from a body: a line for each paragraph, and its links and pictures. */
export function readShown({ blocks }: Pick<ShownBody, 'blocks'>) {
  const found = { links: [] as string[], pictures: [] as { href: string; title: string }[] };
  function textOf(token: any): string {
    if (token.type === 'link') found.links.push(token.href);
    if (token.type === 'image') found.pictures.push({ href: token.href, title: token.title });
    if (token.type === 'escape') return token.text;
    if (token.type === 'table')
      return token.rows.map((cells: any[]) => `${cells.map((cell) => textOf(cell).trim()).join(' | ')}\n`).join('');
    const inner = (token.items ?? token.tokens ?? []).map(textOf).join('');
    return ['paragraph', 'text', 'heading'].includes(token.type) && inner ? `${inner}\n` : inner;
  }
  return { text: blocks.map(textOf).join('').trim(), ...found };
}
