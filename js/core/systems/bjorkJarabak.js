const ROW_IDS = [
  'saddleAngle',
  'articularAngle',
  'gonialAngle',
  'bjorkSum',
  'jarabakRatio',
  'anteriorCranialBaseLength',
  'posteriorCranialBaseLength',
  'ramusHeight',
  'mandibularBodyLength',
  'anteriorFacialHeight',
];

/** Returns the patient's `anatomy`, and the rows that label the figure by id. */
export function buildPolygon(_values, {getRow}, anatomy) {
  return {anatomy, rows: Object.fromEntries(ROW_IDS.map((id) => [id, getRow(id)]))};
}
