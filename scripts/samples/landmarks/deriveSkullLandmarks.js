import {findMidpoint} from '../../../js/core/geometry/vectors';
import {
  ANTERIOR,
  INFERIOR,
  POSTERIOR,
  SUPERIOR,
  findClosestApproach,
  findDeepest,
  findExtreme,
  findInscribedCenter,
} from './contourQueries';
import {createLayerProbe} from './createLayerProbe';

function deriveSellaLandmarks(anatomy) {
  const sella = createLayerProbe(anatomy, 'sellaTurcica');
  const Si = findExtreme(sella.contour, INFERIOR);
  const Sp = findExtreme(sella.contour, POSTERIOR);
  const entrance = findMidpoint(sella.locatePoint('tuberculumSellae'), sella.locatePoint('posteriorClinoid'));
  const centerY = findMidpoint(entrance, Si).y;
  const anteriorWall = findExtreme(
    sella.contour.filter(({y}) => y >= centerY),
    ANTERIOR,
  );
  const Cl = createLayerProbe(anatomy, 'anteriorClinoid').findExtremeNear('Cl', SUPERIOR);
  return {S: {x: findMidpoint(Sp, anteriorWall).x, y: centerY}, Si, Sp, Cl};
}

function deriveMaxillaLandmarks(anatomy) {
  const maxilla = createLayerProbe(anatomy, 'maxilla');
  const ANS = maxilla.locatePoint('ANS');
  return {
    ANS,
    PNS: maxilla.locatePoint('PNS'),
    A: findDeepest(maxilla.selectBetween('ANS', 'upperLabialCrest'), ANS, maxilla.locatePoint('upperLabialCrest')),
    MxC: findInscribedCenter(maxilla.selectAround('MxC', 15), maxilla.locatePoint('MxC')),
    Tub: createLayerProbe(anatomy, 'tuberosity').findExtremeNear('Tub', POSTERIOR, 3.5),
  };
}

/** Returns the landmarks of the cranium, the orbit and the maxilla. */
export function deriveSkullLandmarks(anatomy) {
  const probeLayer = (layerName) => createLayerProbe(anatomy, layerName);
  const clivus = probeLayer('sphenoidBodyAndClivus');
  const planum = probeLayer('planumSphenoidale');
  const roof = probeLayer('orbitalRoof');
  const fissure = probeLayer('pterygomaxillaryFissure');
  return {
    ...deriveSellaLandmarks(anatomy),
    ...deriveMaxillaLandmarks(anatomy),
    N: probeLayer('nasalBone').locatePoint('N'),
    SOr: roof.locatePoint('SOr'),
    RO: findExtreme(roof.contour, SUPERIOR),
    Te: findClosestApproach(planum.selectAround('Te'), probeLayer('keyRidge').selectAround('Te')),
    Cr: findClosestApproach(planum.selectAround('Cr'), probeLayer('greaterWing').selectAround('Cr')),
    Or: findExtreme(probeLayer('orbitalRim').contour, INFERIOR),
    Po: findExtreme(anatomy.getContour('externalAuditoryMeatus'), SUPERIOR),
    Ba: clivus.findExtremeNear('Ba', INFERIOR),
    Ar: findClosestApproach(clivus.selectAround('Ar'), probeLayer('hemimandible').selectAround('Ar')),
    Pt: fissure.locatePoint('Pt'),
    Ptm: fissure.locatePoint('Ptm'),
    C0: probeLayer('calvaria').findExtremeNear('C0', INFERIOR, 12),
  };
}
