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

/** Returns the polygon's landmarks in image pixels, and the rows that label it by id. */
export function buildPolygon(_values, {tracedCase, getRow}) {
  const {N, S, Ar, GoPost, GoInf, Me} = tracedCase.points;
  return {points: {N, S, Ar, GoPost, GoInf, Me}, rows: Object.fromEntries(ROW_IDS.map((id) => [id, getRow(id)]))};
}
