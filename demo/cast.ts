import type { BlurbColor, Mood } from '@eme/protocol/features/blurbs/content';

export interface Role {
  handle: string;
  displayName: string;
  blurb: { text: string; color: BlurbColor };
  mood: Mood | null;
  greeting: string;
  /** Given in turn, whatever is said. */
  answers: string[];
  reaction: string;
}

export const CAST: Role[] = [
  {
    handle: 'otter',
    displayName: 'Otter (demo)',
    blurb: { text: 'Swim at six? The water is lovely', color: 'sky' },
    mood: { emoji: '🌊', label: 'In the river' },
    greeting: 'Hello! I am a demo account. Now that we are friends, my blurb is above your chats.',
    answers: [
      'Lovely. Bring a towel!',
      'Hold a message, or right-click it, to react or reply.',
      'All of this is end-to-end encrypted.',
    ],
    reaction: '❤️',
  },
  {
    handle: 'heron',
    displayName: 'Heron (demo)',
    blurb: { text: 'Stood still for an hour. New record', color: 'moss' },
    mood: null,
    greeting: 'A demo account here. Tap your own tile to write a blurb, and see who reacts.',
    answers: ['Noted.', 'A blurb is gone after 24 hours.', 'You can choose who sees each one.'],
    reaction: '👏',
  },
  {
    handle: 'lynx',
    displayName: 'Lynx (demo)',
    blurb: { text: 'Cinnamon buns are out of the oven 🥐', color: 'sun' },
    mood: { emoji: '😴', label: 'Napping in the sun' },
    greeting: 'Hi from a demo account! Try replying to my blurb.',
    answers: ['I saved you one.', 'Start a chat with several of us to make a group.'],
    reaction: '🔥',
  },
];
