// File systems allow 255 bytes, and a receiving app may append a counter.
const MAX_STEM_BYTES = 240;

// Characters that a file system forbids, that change the meaning of a file URI, or that Android's URI parser rejects.
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#[\]^\p{Cc}]/gu;

/** Returns `name`, which may contain a patient's label, as one valid file name that ends in ".pdf". */
export function toPdfFileName(name) {
  const stem = name
    .replace(/\.pdf$/i, '')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(/^[.\s]+/, '');
  const characters = [...stem];
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTES) {
    characters.pop();
  }
  return `${characters.join('')}.pdf`;
}
