import { button, warning, whileBusy } from './dom';
import { locale, problemText } from './texts';

const texts = locale.startsWith('en')
  ? { join: 'Join call', insecure: 'Calls need a secure connection. Open this link with https.' }
  : { join: 'Bli med i samtalen', insecure: 'Samtaler trenger en sikker forbindelse. Åpne lenken med https.' };

/** The call is a script of its own, fetched on the first press, so that the page stays light. */
export function joinControls(secret: string, onLeft: () => unknown) {
  const outcome = warning();
  const control = button('gold', texts.join, () =>
    whileBusy(control, async () => {
      outcome.textContent = isSecureContext ? '' : texts.insecure;
      if (!isSecureContext) return;
      const script = await import('./call.js').catch(() => undefined);
      outcome.textContent = script ? await script.runCall(secret) : problemText('unreachable');
      onLeft();
    }),
  );
  return [outcome, control];
}
