import { foldForSearch } from '@eme/protocol/core/search';
import type { Zone } from '@eme/protocol/features/meetings/api';
import { timeZoneSchema } from '@eme/protocol/features/meetings/page';
import { rawTimeZones } from '@vvo/tzdb';

const MAX_RESULTS = 12;

const wordsOf = (text: string) => ` ${foldForSearch(text).replace(/[/_\s]+/g, ' ')}`;

const UTC = { name: 'UTC', countryName: '', alternativeName: 'GMT', mainCities: [], group: [] };

const ZONES = [UTC, ...rawTimeZones].map(({ name, countryName, alternativeName, mainCities, group }) => ({
  zone: { name, country: countryName },
  ownWords: wordsOf(name),
  allWords: wordsOf([name, countryName, alternativeName, ...mainCities, ...group].join(' ')),
}));

/** Phones cannot list their zones, and people know cities better than the zones' names. */
export function searchZones(query: string): Zone[] {
  const wanted = wordsOf(query);
  const matches = new Set([
    ...ZONES.filter(({ ownWords }) => ownWords.includes(wanted)),
    ...ZONES.filter(({ allWords }) => allWords.includes(wanted)),
  ]);
  return [...matches]
    .slice(0, MAX_RESULTS)
    .map(({ zone }) => zone)
    .filter(({ name }) => timeZoneSchema.safeParse(name).success);
}
