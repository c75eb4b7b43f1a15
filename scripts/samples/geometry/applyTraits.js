import permanentTeeth from '../data/teeth/permanentTeeth.json';
import {readDefinitions} from '../readDefinitions';

const HEAD_LAYERS = Object.fromEntries(
  Object.values(readDefinitions('head')).flatMap(({part, layers}) =>
    layers.map((layer) => [layer.name, {...layer, part}]),
  ),
);
const TRAITS = Object.assign({}, ...Object.values(readDefinitions('traits')));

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
