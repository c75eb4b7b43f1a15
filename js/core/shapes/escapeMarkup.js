const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

/** Returns `value` as text that is literal in HTML and SVG content and in quoted attributes. */
export function escapeMarkup(value) {
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
