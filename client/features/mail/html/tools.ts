export { shownBodyOf } from './shown';
export { forwardHtmlOf, replyHtmlOf, writtenHtmlOf } from './written';
