import { defineTexts } from '@/core/i18n/define-texts';

export const usePeopleTexts = defineTexts('people', {
  en: {
    someone: 'Someone',
    searchPeople: 'Search people',
    searchTitle: 'Find someone',
    searchHint: 'Search by handle, name or full email address.',
    nobodyFound: 'Nobody found',
    nobodyFoundHint: 'Check the spelling. An email address has to be written in full.',
    searchFailed: 'The search failed',
    removePerson: 'Remove {{name}}',
  },
  nb: {
    someone: 'Noen',
    searchPeople: 'Søk etter personer',
    searchTitle: 'Finn noen',
    searchHint: 'Søk på brukernavn, navn eller hele e-postadressen.',
    nobodyFound: 'Fant ingen',
    nobodyFoundHint: 'Sjekk stavingen. En e-postadresse må skrives helt ut.',
    searchFailed: 'Søket mislyktes',
    removePerson: 'Fjern {{name}}',
  },
});
