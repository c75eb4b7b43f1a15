import {fitConvergence} from '../geometry/convergence';
import {measureSignedDistance} from '../geometry/lines';
import {sumNumbers} from '../geometry/scalars';
import {measureDistance} from '../geometry/vectors';

// In the order of listPlanes. The numeral is Sassouni's type when that plane misses O.
const PLANE_TYPES = [
  {numeral: 'I', planeId: 'cranialBase'},
  {numeral: 'II', planeId: 'palatal'},
  {numeral: 'III', planeId: 'occlusal'},
  {numeral: 'IV', planeId: 'mandibular'},
];
const BOTTOM_LINE_IDS = [
  'skeletalClass',
  'skeletalVertical',
  'maxilla',
  'mandible',
  'profile',
  'upperIncisor',
  'lowerIncisor',
  'growthPattern',
  'upperLip',
];

/** Returns the cranial base, palatal, occlusal and mandibular planes, each directed forward. */
export function listPlanes({PNS, ANS, GoInf, Me}, {basalPlane, functionalOcclusalPlane}) {
  return [basalPlane, {start: PNS, end: ANS}, functionalOcclusalPlane, {start: GoInf, end: Me}];
}

/** Returns the index of the plane without which the other three come closest to meeting in one point. */
function findOutlyingIndex(planes, baseline) {
  const squaredErrors = planes.map((omittedPlane) => {
    const refit = fitConvergence(
      planes.filter((plane) => plane !== omittedPlane),
      baseline,
    );
    return refit === null ? Infinity : sumNumbers(refit.slopeErrors.map((error) => error * error));
  });
  return squaredErrors.indexOf(Math.min(...squaredErrors));
}

/**
 * Returns how the four planes meet. When they converge behind the face, `span` is their spread at O and `distance` is
 * from O to ANS, both in mm; `type`, `planeName` and `side` name the plane that misses the others most.
 */
export function classifyPlanes(values, {anatomy, tracedCase: {points, mmPerPx}, t}) {
  const planes = listPlanes(points, anatomy.getLines());
  const [, palatalPlane] = planes;
  const {center, curvature, slopeErrors} = fitConvergence(planes, palatalPlane);
  if (center === null || curvature < 0) {
    return {isConvergent: false};
  }
  const index = findOutlyingIndex(planes, palatalPlane);
  // A plane that descends more steeply than its fitted line passes above O. Menton gives the sign of "down".
  const isAbove = slopeErrors[index] * measureSignedDistance(points.Me, palatalPlane) > 0;
  const {numeral, planeId} = PLANE_TYPES[index];
  return {
    isConvergent: true,
    span: ((Math.max(...slopeErrors) - Math.min(...slopeErrors)) / curvature) * mmPerPx,
    distance: measureDistance(center, points.ANS) * mmPerPx,
    type: `${numeral} ${isAbove ? 'A' : 'B'}`,
    planeName: t(`findings.sassouni.planes.${planeId}`),
    side: isAbove ? t('findings.sassouni.above') : t('findings.sassouni.below'),
  };
}

/** Returns the data of the archial figure, with the findings of the bottom line. */
export function describeArcs({planes}, facts) {
  const describeFinding = (id) => ({label: facts.getDefinition(id).topic, text: facts.formatFact(id)});
  return {
    anatomy: facts.anatomy,
    mmPerPx: facts.tracedCase.mmPerPx,
    distanceText: planes.isConvergent ? facts.formatFact('planes.distance') : '',
    findings: ['planePattern', ...BOTTOM_LINE_IDS].filter(facts.isAvailable).map(describeFinding),
  };
}
