/** A text as it would look in each encoding that something on the way might use. */
function disguisesOf(text: string): Buffer[] {
  return (['utf8', 'utf16le'] as const).flatMap((encoding) => {
    const bytes = Buffer.from(text, encoding);
    // Base64 reads differently at each of three offsets; the ends depend on what stands beside it.
    const base64 = [0, 1, 2].flatMap((offset) =>
      (['base64', 'base64url'] as const).map((alphabet) =>
        Buffer.concat([Buffer.alloc(offset), bytes])
          .toString(alphabet)
          .slice(4, -4),
      ),
    );
    const hex = bytes.toString('hex');
    const texts = [...base64, hex, hex.toUpperCase(), [...bytes].join(), encodeURIComponent(text)];
    return [bytes, ...texts.flatMap((each) => [Buffer.from(each), Buffer.from(each, 'utf16le')])];
  });
}

export function holdsTraceOf(text: string, places: (Buffer | string)[]) {
  const disguises = disguisesOf(text);
  return places.map((place) => Buffer.from(place)).some((place) => disguises.some((each) => place.includes(each)));
}
