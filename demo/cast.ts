import type { BlurbWriting, Mood, PlanAnswer } from '@eme/protocol/features/blurbs/content';
import { addDays } from 'date-fns/addDays';

export interface Role {
  handle: string;
  displayName: string;
  blurb: (now: number) => BlurbWriting & { hasPhoto?: boolean };
  mood: Mood | null;
  greeting: string;
  /** Given in turn, whatever is said. */
  answers: string[];
  reaction: string;
  /** What they say to any plan, and which choice they pick in any poll. */
  planAnswer: PlanAnswer;
  vote: number;
}

export const CAST: Role[] = [
  {
    handle: 'otter',
    displayName: 'Otter (demo)',
    blurb: (now) => ({
      text: 'Swim at six? The water is lovely',
      color: 'sky',
      plan: { startsAt: addDays(now, 1).setHours(18, 0, 0, 0), places: 4 },
    }),
    mood: { emoji: '🌊', label: 'In the river' },
    greeting: 'Hello! I am a demo account. My plan is above your chats: tap it, and say if you are in.',
    answers: [
      'Lovely. Bring a towel!',
      'Hold a message, or right-click it, to react or reply.',
      'All of this is end-to-end encrypted.',
    ],
    reaction: '❤️',
    planAnswer: 'in',
    vote: 0,
  },
  {
    handle: 'heron',
    displayName: 'Heron (demo)',
    blurb: () => ({ text: 'Lunch on Friday?', color: 'moss', poll: { choices: ['Fish', 'More fish', 'Frogs'] } }),
    mood: null,
    greeting: 'A demo account here. Tap your own tile, write a blurb with “Who’s in?”, and see who answers.',
    answers: ['Noted.', 'A blurb is gone after 24 hours.', 'You can choose who sees each one.'],
    reaction: '👏',
    planAnswer: 'in',
    vote: 0,
  },
  {
    handle: 'lynx',
    displayName: 'Lynx (demo)',
    blurb: () => ({ text: 'Worth the climb', color: 'sun', hasPhoto: true }),
    mood: { emoji: '😴', label: 'Napping in the sun' },
    greeting: 'Hi from a demo account! Try replying to my blurb.',
    answers: ['You should have been there.', 'Start a chat with several of us to make a group.'],
    reaction: '🔥',
    planAnswer: 'in',
    vote: 1,
  },
];
