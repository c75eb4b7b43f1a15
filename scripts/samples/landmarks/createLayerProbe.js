import {findExtreme, selectNear, selectSection} from './contourQueries';

const SEARCH_RADIUS = 5;

/**
 * Returns queries on the warped contour of one layer. A warped atlas landmark stays on its contour but may cease to
 * be the extreme point that defines it, so it serves as the centre of a search.
 */
export function createLayerProbe(anatomy, layerName) {
  const contour = anatomy.getContour(layerName);
  const locate = (name) => anatomy.locatePoint(name, layerName);
  const selectAround = (name, radius = SEARCH_RADIUS) => selectNear(contour, locate(name), radius);
  return {
    contour,
    locate,
    selectAround,
    selectBetween: (startName, endName) => selectSection(contour, locate(startName), locate(endName)),
    findExtremeNear: (name, direction, radius) => findExtreme(selectAround(name, radius), direction),
  };
}
