import nacl from 'tweetnacl';

type Bytes = Uint8Array;

/** tweetnacl exports its low-level functions without types. */
const lowLevel = (
  nacl as unknown as {
    lowlevel: {
      crypto_core_hsalsa20: (out: Bytes, input: Bytes, key: Bytes, sigma: Bytes) => void;
      crypto_secretbox: (box: Bytes, message: Bytes, length: number, nonce: Bytes, key: Bytes) => void;
      crypto_secretbox_open: (message: Bytes, box: Bytes, length: number, nonce: Bytes, key: Bytes) => number;
    };
  }
).lowlevel;

export const hsalsa20 = lowLevel.crypto_core_hsalsa20;

/** NaCl's own form: the message starts with 32 zero bytes, and the box with 16. */
const MESSAGE_ZEROS = 32;
const BOX_ZEROS = 16;

/** `nacl.secretbox` and its `open`, on buffers that are used again: allocating them costs more than the cipher. */
export class SecretBoxer {
  private input = new Uint8Array(0);
  private output = new Uint8Array(0);

  /** The result is overwritten by the next call. */
  seal(message: Bytes, nonce: Bytes, key: Bytes): Bytes {
    const length = this.load(message, MESSAGE_ZEROS);
    lowLevel.crypto_secretbox(this.output, this.input, length, nonce, key);
    return this.output.subarray(BOX_ZEROS, length);
  }

  /** The result is overwritten by the next call. */
  open(box: Bytes, nonce: Bytes, key: Bytes): Bytes | null {
    const length = this.load(box, BOX_ZEROS);
    const isGenuine = lowLevel.crypto_secretbox_open(this.output, this.input, length, nonce, key) === 0;
    return isGenuine ? this.output.subarray(MESSAGE_ZEROS, length) : null;
  }

  private load(bytes: Bytes, zeros: number) {
    const length = zeros + bytes.length;
    if (this.input.length < length) [this.input, this.output] = [new Uint8Array(length), new Uint8Array(length)];
    this.input.fill(0, 0, zeros).set(bytes, zeros);
    return length;
  }
}
