import {scoreFacialType} from './commonFunctions';

/** Returns the data of the Ricketts figure: the five angles of VERT with their scores, and the facial type. */
export function describeAxes({vert}, facts) {
  const rows = facts.getDefinition('vert').inputs.map(facts.getRow);
  return {
    anatomy: facts.anatomy,
    angles: rows.map((row) => ({row, score: scoreFacialType(row)})),
    vert,
    vertText: facts.formatFact('vert', 'signed'),
    facialType: facts.formatFact('growthPattern'),
  };
}
