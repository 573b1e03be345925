import nacl from 'tweetnacl';

type Bytes = Uint8Array;

/** tweetnacl exports its low-level functions without types. */
export const { crypto_core_hsalsa20: hsalsa20, crypto_secretbox: secretboxInto } = (
  nacl as unknown as {
    lowlevel: {
      crypto_core_hsalsa20: (out: Bytes, input: Bytes, key: Bytes, sigma: Bytes) => void;
      /** NaCl's own form: the message starts with 32 zero bytes, and the box with 16. */
      crypto_secretbox: (box: Bytes, message: Bytes, length: number, nonce: Bytes, key: Bytes) => void;
    };
  }
).lowlevel;
