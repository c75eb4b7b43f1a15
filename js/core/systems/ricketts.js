import {scoreFacialType} from './facialType';

export {averageFacialTypeScores as calculateVert} from './facialType';

/** Returns the data of the Ricketts figure: the five angles of VERT with their scores, and the facial type. */
export function describeAxes({vert}, facts, anatomy) {
  const rows = facts.getDefinition('vert').inputs.map(facts.getRow);
  return {
    anatomy,
    angles: rows.map((row) => ({row, score: scoreFacialType(row)})),
    vert,
    vertText: facts.formatFact('vert', 'signed'),
    facialType: facts.formatFact('growthPattern'),
  };
}
