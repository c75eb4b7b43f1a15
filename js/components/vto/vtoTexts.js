// The words of a VTO, for the screen and the report. `format` is `{t, formatQuantity}`.
import {ARCH_SPACE_IDS} from '../../core/vto/buildComparisonRows';
import {MOVE_FIELDS} from '../../core/vto/moves';

export const FIELD_UNITS = {dxMm: 'mm', dyMm: 'mm', rotDeg: '°'};

/** Returns the clinical word for the direction of `value`, such as "Intruded" for a positive dyMm of an upper tooth. */
export function describeDirection(segment, field, value, t) {
  return t(`vto.directions.${segment}.${field}.${value < 0 ? 'negative' : 'positive'}`);
}

/** Returns a move as one line, such as "Mandible: advanced 3.0 mm, opened 1.5°". */
export function describeMove(move, {t, formatQuantity}) {
  const parts = MOVE_FIELDS.filter((field) => move[field] !== 0).map((field) =>
    t('vto.movePart', {
      direction: describeDirection(move.segment, field, move[field], t).toLowerCase(),
      amount: formatQuantity(Math.abs(move[field]), FIELD_UNITS[field]),
    }),
  );
  return t('vto.move', {segment: t(`vto.segments.${move.segment}`), parts: parts.join(', ')});
}

/** Returns the sentence of a simulation's `note`. */
export function describeNote({id, segment, amountMm, limitMm = 0, rotDeg = 0}, {t, formatQuantity}) {
  return t(`vto.notes.${id}`, {
    segment: t(`vto.segments.${segment}`),
    amount: formatQuantity(amountMm, 'mm'),
    limit: formatQuantity(limitMm, 'mm', {trimsZeros: true}),
    rotation: formatQuantity(rotDeg, '°'),
  });
}

export function getComparisonRowName(row, t) {
  return row.isOutcome ? t(`vto.outcomes.${row.id}`) : row.shortName;
}

/** Returns "Gained" or "Used" for the comparison `row` of an arch's space, and null for any other. */
export function describeSpaceChange(row, t) {
  return ARCH_SPACE_IDS.includes(row.id) ? t(row.after.value > 0 ? 'vto.table.gained' : 'vto.table.used') : null;
}
