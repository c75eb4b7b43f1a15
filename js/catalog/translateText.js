import {i18n} from '../i18n/i18n';

// Texts that quote a measured value would otherwise accumulate for as long as the app runs.
const MAX_CACHE_SIZE = 2000;

const textCache = new Map();

/**
 * The `t` that the catalog passes to core. Results are cached, because an analysis asks for the same texts whenever a
 * point moves and i18next is slow without a JIT compiler. The language does not change while the app runs.
 */
export function translateText(key, values) {
  const cacheKey = values === undefined ? key : key + JSON.stringify(values);
  let text = textCache.get(cacheKey);
  if (text === undefined) {
    if (textCache.size >= MAX_CACHE_SIZE) {
      textCache.clear();
    }
    text = i18n.t(key, values);
    textCache.set(cacheKey, text);
  }
  return text;
}
