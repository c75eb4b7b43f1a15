const UINT32_RANGE = 2 ** 32;
const POLYNOMIAL_HASH = {seed: 7, base: 31};
// Knuth's multiplicative constant, which moves the seeds of similar texts far apart.
const SEED_MULTIPLIER = 2654435761;
const UNIFORM_TERM_COUNT = 4;
const UNIFORM_VARIANCE = 1 / 12;

/** Returns a 32-bit hash of `text`. */
function hashText(text) {
  let hash = POLYNOMIAL_HASH.seed;
  for (const byte of Buffer.from(text)) {
    hash = (hash * POLYNOMIAL_HASH.base + byte) % UINT32_RANGE;
  }
  return hash;
}

/** Returns a xorshift generator of uniform numbers in [0, 1). Equal `seedText` gives an equal sequence. */
export function createRandom(seedText) {
  const state = Uint32Array.of(Math.imul(hashText(seedText), SEED_MULTIPLIER) || 1);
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

/** Returns an approximately normal number with mean 0 and variance 1: a standardised sum of uniform numbers. */
export function sampleGaussian(random) {
  let sum = 0;
  for (let index = 0; index < UNIFORM_TERM_COUNT; index++) {
    sum += random();
  }
  return (sum - UNIFORM_TERM_COUNT / 2) * Math.sqrt(1 / (UNIFORM_TERM_COUNT * UNIFORM_VARIANCE));
}
