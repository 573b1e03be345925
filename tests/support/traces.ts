import type { Device } from './device';

/** A text, or bytes, as it would look in each encoding that something on the way might use. */
function disguisesOf(text: string | Buffer): Buffer[] {
  return (['utf8', 'utf16le'] as const).flatMap((encoding) => {
    const bytes = Buffer.from(text as string, encoding);
    // Base64 reads differently at each of three offsets; the ends depend on what stands beside it.
    const base64 = [0, 1, 2].flatMap((offset) =>
      (['base64', 'base64url'] as const).map((alphabet) =>
        Buffer.concat([Buffer.alloc(offset), bytes])
          .toString(alphabet)
          .slice(4, -4),
      ),
    );
    const hex = bytes.toString('hex');
    const texts = [...base64, hex, hex.toUpperCase(), [...bytes].join(), encodeURIComponent(`${text}`)];
    return [bytes, ...texts.flatMap((each) => [Buffer.from(each), Buffer.from(each, 'utf16le')])];
  });
}

export function holdsTraceOf(text: string | Buffer, places: (Buffer | string)[]) {
  const disguises = disguisesOf(text);
  return places.map((place) => Buffer.from(place)).some((place) => disguises.some((each) => place.includes(each)));
}

/** Everything in a device's store, decrypted. */
export function storedRecordsOf(device: Device) {
  const names = [...device.disk.stores.values()]
    .flatMap((records) => [...records.keys()])
    .filter((name) => !name.includes('#'));
  return device.core.store.transact(async (tx) => {
    await tx.prefetch(names);
    return JSON.stringify(await Promise.all(names.map(async (name) => [name, await tx.get(name)])));
  });
}
