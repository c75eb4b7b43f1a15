import {RECORD_TYPES} from './recordTypes';

const FORMAT_VERSION = 1;

export function toRecordKey({type, id}) {
  return `${type}/${id}`;
}

export function parseRecordKey(key) {
  const [type, id] = key.split('/');
  return {type, id};
}

export function encodeRecord({type, value}) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, value: RECORD_TYPES[type].toStored?.(value) ?? value});
}

/** Returns `{value}` for readable `text` of a record of `type`, and otherwise `{unreadableReason}`. */
export function decodeRecord(type, text) {
  try {
    const {formatVersion, value} = JSON.parse(text);
    if (formatVersion > FORMAT_VERSION) {
      return {unreadableReason: 'newerVersion'};
    }
    const isValid = formatVersion === FORMAT_VERSION && RECORD_TYPES[type].isValid(value);
    return isValid ? {value} : {unreadableReason: 'damaged'};
  } catch {
    return {unreadableReason: 'damaged'};
  }
}
