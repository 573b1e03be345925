import type { ErrorCode } from '@eme/protocol/core/errors';
import { button, card, heading, hint, showPage } from './dom';
import { problemText, texts } from './texts';

export function showRefusal(code: ErrorCode) {
  const retry = code !== 'not_found' && button('outline', texts.retry, () => location.reload());
  showPage(texts.appName, undefined, card(heading(texts.cannotOpen), hint(problemText(code)), retry));
}
