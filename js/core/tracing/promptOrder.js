// A sequence is `{codes, requiredCodes, landmarks}`: the prompts in order, those that a complete tracing needs, and the
// landmarks that are placed or marked as not visible, by code. The prompt null is the end of the tracing.

const findMissingCode = (codes, landmarks) => codes.find((code) => !landmarks[code]) ?? null;

/** Returns the prompt of a tracing that has no stored position. */
export function findFirstPrompt({codes, landmarks}) {
  return findMissingCode(codes, landmarks);
}

/** Returns the prompt once `code` is answered: the next missing landmark, else a required one that was passed over. */
export function findPromptAfterAnswer({codes, requiredCodes, landmarks}, code) {
  const candidateCodes = [...codes.slice(codes.indexOf(code) + 1), ...requiredCodes.filter((other) => other !== code)];
  return findMissingCode(candidateCodes, landmarks);
}

/** Returns the prompt that Next opens. It equals `code` when that is the last prompt and the only one missing. */
export function findNextPrompt({codes, requiredCodes, landmarks}, code) {
  return codes[codes.indexOf(code) + 1] ?? findMissingCode(requiredCodes, landmarks);
}

/** Returns the prompt that Previous opens, or undefined at the first. */
export function findPreviousPrompt({codes}, code) {
  return code === null ? codes.at(-1) : codes[codes.indexOf(code) - 1];
}
