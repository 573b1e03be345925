// A Bloom filter of the short runs of characters in some texts. It can tell that a word is in none of them.

const LONGEST_RUN = 4;
/** With this many bits for each distinct run, about a third of them are set. */
const BITS_PER_RUN = 2.5;
/** Six bits to a printable character, so that a filter is tested as it is stored, with no decoding. */
const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER = '#'.charCodeAt(0);

/** One step of FNV-1a. */
const mix = (hash: number, unit: number) => Math.imul(hash ^ unit, 0x01000193);
const SEED = 0x811c9dc5;
const bitOf = (hash: number, bits: number) => ((hash ^ (hash >>> 15)) >>> 0) % bits;

export function hashOf(text: string) {
  let hash = SEED;
  for (let index = 0; index < text.length; index++) hash = mix(hash, text.charCodeAt(index));
  return hash;
}

export function filterOf(words: Iterable<string>): string {
  const hashes = new Set<number>();
  for (const word of words) {
    for (let from = 0; from < word.length; from++) {
      const end = Math.min(word.length, from + LONGEST_RUN);
      for (let hash = SEED, at = from; at < end; at++) hashes.add((hash = mix(hash, word.charCodeAt(at))));
    }
  }
  const cells = new Uint8Array(Math.ceil((hashes.size * BITS_PER_RUN) / BITS_PER_CHARACTER));
  for (const hash of hashes) {
    const bit = bitOf(hash, cells.length * BITS_PER_CHARACTER);
    const cell = Math.floor(bit / BITS_PER_CHARACTER);
    cells[cell] = (cells[cell] as number) | (1 << (bit % BITS_PER_CHARACTER));
  }
  return Array.from(cells, (cell) => String.fromCharCode(FIRST_CHARACTER + cell)).join('');
}

/** Gives a test that is false only for a filter whose texts cannot hold all of the words. */
export function filterTestFor(words: string[]) {
  const hashes = words.flatMap((word) =>
    Array.from({ length: Math.max(1, word.length - LONGEST_RUN + 1) }, (_, from) =>
      hashOf(word.slice(from, from + LONGEST_RUN)),
    ),
  );
  return (filter: string) =>
    filter !== '' &&
    hashes.every((hash) => {
      const bit = bitOf(hash, filter.length * BITS_PER_CHARACTER);
      const cell = filter.charCodeAt(Math.floor(bit / BITS_PER_CHARACTER)) - FIRST_CHARACTER;
      return (cell >> (bit % BITS_PER_CHARACTER)) & 1;
    });
}
