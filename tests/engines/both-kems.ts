// Run by Node 24, whose WebCrypto has the calls for ML-KEM that a phone's has. It prints how many secrets came out equal.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { kemKeyOf, scriptKem, webCryptoKem } from '@eme/client/core/keys/kems';

const nativeKem = webCryptoKem(crypto.subtle as any);
let equal = 0;
for (let round = 0; round < 50; round++) {
  const seed = createHash('sha512').update(`${round}`).digest();
  for (const [sender, reader] of [
    [scriptKem, nativeKem],
    [nativeKem, scriptKem],
  ]) {
    const { capsule, secret } = await sender.encapsulate(kemKeyOf(seed));
    assert.deepEqual(await reader.decapsulate(seed, capsule), secret);
    // A damaged capsule gives a secret too, which the standard fixes.
    const damaged = capsule.with(round, capsule[round] ^ 1);
    assert.deepEqual(await reader.decapsulate(seed, damaged), await sender.decapsulate(seed, damaged));
    equal += 2;
  }
}
assert.equal(await nativeKem.encapsulate(new Uint8Array(1184).fill(255)), null);
console.log(equal);
