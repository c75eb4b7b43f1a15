import {findMidpoint} from '../../../js/core/geometry/vectors';
import shapes from '../data/teeth/shapes.json';
import {traceLayer} from '../geometry/sampleContour';
import {locateToothPoint, mapToothPoint} from '../geometry/toothFrame';
import {ANTERIOR, findExtreme} from './contourQueries';

function findLabialPoint(tooth) {
  const {path, crownHeight} = shapes[tooth.shape];
  const crown = traceLayer({type: 'solid', path}).points.filter(({y}) => y <= crownHeight);
  return findExtreme(
    crown.map((point) => mapToothPoint(tooth, point)),
    ANTERIOR,
  );
}

function findApexCenter(molar) {
  return findMidpoint(locateToothPoint(molar, 'mesialApex'), locateToothPoint(molar, 'distalApex'));
}

/** Returns the dental landmarks. In the mixed dentition, the teeth 3 to 5 are the deciduous ones. */
export function deriveToothLandmarks({teeth: {U1, U3, U4, U5, U6, U7, L1, L3, L4, L6}}) {
  return {
    U1T: U1.tip,
    U1A: locateToothPoint(U1, 'apex'),
    U1L: findLabialPoint(U1),
    U1G: locateToothPoint(U1, 'guidance'),
    U3C: U3.tip,
    U4C: U4.tip,
    U5C: U5.tip,
    U6C: U6.tip,
    U6M: locateToothPoint(U6, 'mesial'),
    U6D: locateToothPoint(U6, 'distal'),
    U6A: findApexCenter(U6),
    U7C: locateToothPoint(U7, 'fossa'),
    L1T: L1.tip,
    L1A: locateToothPoint(L1, 'apex'),
    L1L: findLabialPoint(L1),
    L3C: L3.tip,
    L4C: L4.tip,
    L6C: L6.tip,
    L6DC: locateToothPoint(L6, 'distalCusp'),
    L6M: locateToothPoint(L6, 'mesial'),
    L6D: locateToothPoint(L6, 'distal'),
    L6A: findApexCenter(L6),
  };
}
