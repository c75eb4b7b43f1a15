import {addVectors, rotateVector} from '../../../js/core/geometry/vectors';

const LORDOSIS_LENGTH = 100;

/** The posture of the neck in the atlas. */
export const ATLAS_NECK = {inclination: -1, lordosis: 16};

/**
 * Returns the function that bends a straight neck (origin at the tip of the dens, y along the column) into the head's
 * frame. `inclination` is the angle at the dens and `lordosis` the angle gained over 100 mm, both in degrees and
 * positive when the lower neck moves posteriorly.
 */
export function createNeckFrame(densTip, {inclination, lordosis}) {
  return ({x, y}) => {
    const bend = (lordosis * y) / LORDOSIS_LENGTH;
    const axisPoint = addVectors(densTip, rotateVector({x: 0, y}, inclination + bend / 2));
    return addVectors(axisPoint, rotateVector({x, y: 0}, inclination + bend));
  };
}
