// The app's `lib` stops at ES2022, because the next one brings `toSorted`, which Hermes lacks. It has these.

interface ReadonlyArray<T> {
  findLast<Found extends T>(predicate: (value: T, index: number) => value is Found): Found | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount?: number, ...items: T[]): T[];
  with(index: number, value: T): T[];
}

// eslint-disable-next-line @typescript-eslint/no-empty-object-type
interface Array<T> extends Pick<ReadonlyArray<T>, 'findLast' | 'findLastIndex' | 'toReversed' | 'toSpliced' | 'with'> {}
