import { defineTexts } from '@/core/i18n/define-texts';

export const usePollTexts = defineTexts('polls', {
  en: {
    choices: 'Choices',
    choice: 'Choice {{number}}',
    addChoice: 'Add a choice',
    removeChoice: 'Remove choice {{number}}',
    tooLong: 'Use at most {{count}} characters.',
    repeated: 'This choice is already there.',
    votes_one: '{{count}} vote',
    votes_other: '{{count}} votes',
  },
  nb: {
    choices: 'Alternativer',
    choice: 'Alternativ {{number}}',
    addChoice: 'Legg til et alternativ',
    removeChoice: 'Fjern alternativ {{number}}',
    tooLong: 'Bruk høyst {{count}} tegn.',
    repeated: 'Dette alternativet finnes allerede.',
    votes_one: '{{count}} stemme',
    votes_other: '{{count}} stemmer',
  },
});
