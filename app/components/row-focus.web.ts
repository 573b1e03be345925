import { afterModals } from './modal-host';

function isInView(element: Element) {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/**
 * For a modal that a list's row opens. If the row goes meanwhile, its element is recycled for one far away, and giving
 * the focus back to that would scroll the list there. So the focus is taken from it here. Gives the way to return it.
 */
export function holdRowFocus() {
  const opener = document.activeElement as HTMLElement | null;
  const cell = opener?.closest<HTMLElement>('[data-row]');
  if (!opener || !cell) return undefined;
  const [list, index] = [cell.parentElement, cell.dataset.row];
  opener.blur();
  return () =>
    void afterModals(() => {
      if (document.activeElement !== document.body) return;
      const successor = list?.querySelector<HTMLElement>(`:scope > [data-row="${index}"] [tabindex="0"]`);
      (isInView(opener) ? opener : successor)?.focus({ preventScroll: true });
    });
}
