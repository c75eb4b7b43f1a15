import {ATLAS} from '../../../js/catalog/anatomy';
import {addVectors} from '../../../js/core/geometry/vectors';
import {applyTraits} from './applyTraits';
import {buildSpine} from './buildSpine';
import {createControls} from './createControls';
import {createHeadWarp} from './createHeadWarp';
import {createToothLayers} from './createToothLayers';
import {createNeckFrame} from './neckFrame';
import {NAMED_POINTS} from './parsePath';
import {placeTeeth} from './placeTeeth';
import {toPoint} from './points';
import {traceLayer} from './sampleContour';

/**
 * Returns the patient's anatomy in the atlas's frame, before scale and head tilt: all `layers`, the `teeth`, the
 * `spineLandmarks`, `getContour(layerName)`, and `locatePoint(name, layerName)`, which moves one of NAMED_POINTS as
 * that layer moves.
 */
export function buildAnatomy(patient) {
  const definitions = applyTraits(patient.traits);
  const teeth = placeTeeth(patient, definitions.teeth);
  const bendNeck = createNeckFrame(addVectors(ATLAS.points.C2ap, toPoint(patient.jaws.joint)), patient.neck);
  const warpHead = createHeadWarp(patient.id, createControls(patient, teeth, bendNeck), definitions.bumps);
  const spine = buildSpine(patient, bendNeck);
  const layers = [
    ...definitions.layers.map((layer) => traceLayer(layer, (nodes) => warpHead(nodes, layer))),
    ...spine.layers,
    ...Object.values(teeth).flatMap((tooth) => createToothLayers(tooth, patient)),
  ];
  const getLayer = (layerName) => layers.find(({name}) => name === layerName);
  return {
    id: patient.id,
    layers,
    teeth,
    spineLandmarks: spine.landmarks,
    getContour: (layerName) => getLayer(layerName).points,
    locatePoint: (name, layerName) => warpHead([NAMED_POINTS[name]], getLayer(layerName))[0],
  };
}
