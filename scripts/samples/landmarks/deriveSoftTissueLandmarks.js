import {createLine} from '../../../js/core/geometry/lines';
import {findMidpoint} from '../../../js/core/geometry/vectors';
import {findNearestPoint} from '../geometry/points';
import {
  ANTERIOR,
  INFERIOR,
  POSTERIOR,
  findClosestApproach,
  findDeepest,
  findLineCrossing,
  selectSection,
} from './contourQueries';
import {createLayerProbe} from './createLayerProbe';

const UPPER_ANTERIOR = {x: 1, y: -1};

function deriveProfileLandmarks(anatomy, {Me}) {
  const skin = createLayerProbe(anatomy, 'skin');
  const Prn = skin.findExtremeNear('Prn', ANTERIOR);
  const Ls = skin.findExtremeNear('Ls', ANTERIOR, 3);
  const Sn = findDeepest(selectSection(skin.contour, Prn, Ls), Prn, Ls);
  const Li = skin.findExtremeNear('Li', ANTERIOR, 3);
  const SoftPog = skin.findExtremeNear('SoftPog', ANTERIOR);
  const columella = selectSection(skin.contour, Prn, Sn);
  return {
    SoftG: skin.findExtremeNear('SoftG', ANTERIOR, 12),
    SoftN: skin.findExtremeNear('SoftN', POSTERIOR, 8),
    Prn,
    Cm: columella[Math.floor(columella.length / 2)],
    Sn,
    Ls,
    Sto: findMidpoint(skin.locatePoint('upperStomion'), skin.locatePoint('lowerStomion')),
    Li,
    SoftB: findDeepest(selectSection(skin.contour, Li, SoftPog), Li, SoftPog),
    SoftPog,
    SoftMe: findLineCrossing(skin.selectAround('SoftMe', 10), createLine(Me, INFERIOR)),
  };
}

function deriveAirwayLandmarks(anatomy) {
  const airway = createLayerProbe(anatomy, 'pharyngealAirway');
  const wall = airway.selectBetween('pharynxRoof', 'pharynxFloor');
  const lowerBorder = createLayerProbe(anatomy, 'hemimandible').selectBetween('GoPost', 'Me');
  const PhUA = findClosestApproach(airway.selectBetween('softPalateRoot', 'softPalateMiddle'), wall);
  const PhLA = findClosestApproach(airway.selectBetween('vallecula', 'uvula'), lowerBorder);
  return {PhUA, PhUP: findNearestPoint(wall, PhUA), PhLA, PhLP: findNearestPoint(wall, PhLA)};
}

/** Returns the landmarks of the profile, the airway and the hyoid. SoftMe lies below `mandibleLandmarks.Me`. */
export function deriveSoftTissueLandmarks(anatomy, mandibleLandmarks) {
  return {
    ...deriveProfileLandmarks(anatomy, mandibleLandmarks),
    ...deriveAirwayLandmarks(anatomy),
    H: createLayerProbe(anatomy, 'hyoidBody').findExtremeNear('H', UPPER_ANTERIOR),
  };
}
