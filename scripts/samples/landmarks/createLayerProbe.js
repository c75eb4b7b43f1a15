import {measureDistance} from '../../../js/core/geometry/vectors';
import {findExtreme, selectNear, selectSection} from './contourQueries';

const SEARCH_RADIUS = 5;
const BOUNDARY_TOLERANCE = 0.3;

/**
 * Returns queries on the warped contour of one layer. A warped atlas landmark stays on its contour but may cease to
 * be the extreme point that defines it, so it serves as the centre of a search.
 */
export function createLayerProbe(anatomy, layerName) {
  const contour = anatomy.getContour(layerName);
  const locatePoint = (name) => anatomy.locatePoint(name, layerName);
  const selectAround = (name, radius = SEARCH_RADIUS) => selectNear(contour, locatePoint(name), radius);
  const selectBetween = (startName, endName) => selectSection(contour, locatePoint(startName), locatePoint(endName));

  /** Throws when the contour has no turning point there, because the landmark could not be found on the image. */
  function findExtremeNear(name, direction, radius = SEARCH_RADIUS) {
    const extreme = findExtreme(selectAround(name, radius), direction);
    if (measureDistance(extreme, locatePoint(name)) > radius - BOUNDARY_TOLERANCE) {
      throw new Error(`Layer ${layerName} of ${anatomy.id} has no extreme point within ${radius} mm of ${name}.`);
    }
    return extreme;
  }

  return {contour, locatePoint, selectAround, selectBetween, findExtremeNear};
}
