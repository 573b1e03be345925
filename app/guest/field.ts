import { element, type Properties } from './dom';
import { reasonText } from './texts';

/** An input with its label above and its error below. */
export function createField(id: string, label: string, properties: Properties<'input'>) {
  const error = element('p', { id: `${id}-error`, className: 'error', role: 'alert' });
  const input = element('input', properties);
  input.id = id;
  input.setAttribute('aria-describedby', error.id);
  input.oninput = () => refuse();

  /** With no reason, it takes the error away. */
  function refuse(reason?: string) {
    error.textContent = reason ? reasonText(reason) : '';
    input.setAttribute('aria-invalid', String(Boolean(reason)));
    if (reason) input.focus();
  }

  const node = element('div', { className: 'field' }, element('label', { htmlFor: id }, label), input, error);
  return { node, input, refuse };
}
