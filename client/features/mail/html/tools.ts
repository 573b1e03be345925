export { shownBodyOf } from './shown';
export { htmlOfFormatted, quotedHtmlOf } from './written';
