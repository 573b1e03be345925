// The words that notifications use. The service worker bundles this file, so nothing here may reach a screen.
export const pollSummaryOf = ({ text }: { text: string }) => `📊 ${text}`;
