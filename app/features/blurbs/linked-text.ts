import { create } from 'zustand';
import { watchBlurbLinks } from './opening-link';

/** The text from a sister app's link. It waits here until someone is signed in. */
export const useLinkedText = create<string | null>(() => null);

watchBlurbLinks((text) => useLinkedText.setState(text, true));
