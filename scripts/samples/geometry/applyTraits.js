import airway from '../data/head/airway.json';
import frontal from '../data/head/frontal.json';
import mandible from '../data/head/mandible.json';
import maxilla from '../data/head/maxilla.json';
import midface from '../data/head/midface.json';
import noseAndLips from '../data/head/noseAndLips.json';
import posteriorFossa from '../data/head/posteriorFossa.json';
import softTissue from '../data/head/softTissue.json';
import sphenoid from '../data/head/sphenoid.json';
import temporal from '../data/head/temporal.json';
import vault from '../data/head/vault.json';
import permanentTeeth from '../data/teeth/permanentTeeth.json';
import dentalTraits from '../data/traits/dentalTraits.json';
import faceTraits from '../data/traits/faceTraits.json';
import skullTraits from '../data/traits/skullTraits.json';

const REGIONS = [
  softTissue,
  noseAndLips,
  airway,
  vault,
  frontal,
  sphenoid,
  temporal,
  posteriorFossa,
  midface,
  maxilla,
  mandible,
];
const HEAD_LAYERS = Object.fromEntries(
  REGIONS.flatMap(({part, layers}) => layers.map((layer) => [layer.name, {...layer, part}])),
);
const TRAITS = {...skullTraits, ...faceTraits, ...dentalTraits};

function getTrait(name) {
  if (!TRAITS[name]) {
    throw new Error(`Unknown trait "${name}"; expected one of ${Object.keys(TRAITS).join(', ')}.`);
  }
  return TRAITS[name];
}

/** Merges each entry of `patches` into the entry of `definitions` with its key. A null patch removes the entry. */
function applyPatches(definitions, patches = {}) {
  const patchedEntries = Object.entries(patches).map(([key, patch]) => [key, patch && {...definitions[key], ...patch}]);
  const merged = {...definitions, ...Object.fromEntries(patchedEntries)};
  return Object.fromEntries(Object.entries(merged).filter(([, definition]) => definition));
}

/** Returns the head `layers`, the `teeth` and the local `bumps` of a patient with the traits `traitNames`. */
export function applyTraits(traitNames) {
  const traits = traitNames.map(getTrait);
  const layersByName = traits.map(({layers}) => layers).reduce(applyPatches, HEAD_LAYERS);
  return {
    layers: Object.entries(layersByName).map(([name, layer]) => ({...layer, name})),
    teeth: traits.map(({teeth}) => teeth).reduce(applyPatches, permanentTeeth),
    bumps: traits.flatMap(({bumps = []}) => bumps),
  };
}
