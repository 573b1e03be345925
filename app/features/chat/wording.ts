// The words that notifications use. The service worker bundles this file, so nothing here may reach a screen.
export { nameOf, titleOf } from './chat-title';
export { useChatTexts } from './texts';
export { chatSummaryOf } from './message-texts';
