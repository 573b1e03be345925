export type Child = Node | string | false | undefined;

export type Properties<Tag extends keyof HTMLElementTagNameMap> = Partial<
  Omit<HTMLElementTagNameMap[Tag], 'innerHTML' | 'outerHTML'>
> & { [name: `aria-${string}`]: string };

/** Strings become text nodes, so nothing that anyone typed is ever read as markup. */
export function fill<Parent extends Element>(parent: Parent, ...children: Child[]) {
  parent.replaceChildren(...children.filter((child) => child !== false && child !== undefined));
  return parent;
}

function setProperties(node: HTMLElement, properties: Record<string, unknown>) {
  for (const [name, value] of Object.entries(properties)) {
    if (/^(aria-|role$)/.test(name)) node.setAttribute(name, value as string);
    else Object.assign(node, { [name]: value });
  }
}

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Properties<Tag> = {},
  ...children: Child[]
) {
  const node = document.createElement(tag);
  setProperties(node, properties);
  return fill(node, ...children);
}

export const card = (...children: Child[]) => element('section', { className: 'card' }, ...children);
export const hint = (text: string) => element('p', { className: 'hint' }, text);
export const heading = (text: string) => element('h2', { tabIndex: -1 }, text);
export const warning = (text = '') => element('p', { className: 'warning', role: 'alert' }, text);

export const button = (look: 'gold' | 'outline' | 'text', label: string, onclick: () => unknown) =>
  element('button', { type: 'button', className: look, onclick }, label);

/** Ignores further presses until `work` is done. The button stays enabled, so that it keeps the focus. */
export async function whileBusy(control: HTMLElement, work: () => Promise<void>) {
  if (control.getAttribute('aria-busy') === 'true') return;
  control.setAttribute('aria-busy', 'true');
  await work().finally(() => control.removeAttribute('aria-busy'));
}

/** Replaces the page. After the first, a screen reader is taken to the new one's heading. */
export function showPage(title: string, subtitle: string | undefined, ...content: Child[]) {
  const isFirst = !document.querySelector('main');
  document.title = title;
  fill(
    document.body,
    element('header', {}, element('h1', {}, title), subtitle !== undefined && element('p', {}, subtitle)),
    element('main', {}, ...content),
  );
  if (isFirst) return;
  document.querySelector('h2')?.focus({ preventScroll: true });
  scrollTo(0, 0);
}
