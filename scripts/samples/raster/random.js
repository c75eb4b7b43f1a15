const UINT32_RANGE = 2 ** 32;

/** Returns a 32-bit hash of `text`. */
export function hashText(text) {
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0, 7);
}

/** Returns a xorshift generator of uniform numbers in [0, 1). Equal `seedText` gives an equal sequence. */
export function createRandom(seedText) {
  const state = Uint32Array.of(Math.imul(hashText(seedText), 2654435761) || 1);
  return () => {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return state[0] / UINT32_RANGE;
  };
}

/** Returns a uniform number between -`limit` and `limit`. */
export function sampleSymmetric(random, limit) {
  return (2 * random() - 1) * limit;
}

/** Returns an approximately normal number with mean 0 and variance 1. */
export function sampleGaussian(random) {
  return (random() + random() + random() + random() - 2) * Math.sqrt(3);
}
