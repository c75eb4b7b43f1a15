import {addVectors} from '../../../js/core/geometry/vectors';
import fixtures from '../data/fixtures.json';
import {moveLayer, toPoint} from './points';
import {traceLayer} from './sampleContour';

const RIGID_APPEARANCE = {roughness: 0, variation: 0};

function getTickLength({major, middle, minor}, millimeter) {
  if (millimeter % 10 === 0) {
    return major;
  }
  return millimeter % 5 === 0 ? middle : minor;
}

function createTick({offset: [left, bottom], tickWidth, tickLengths, density}, millimeter) {
  const right = left + getTickLength(tickLengths, millimeter);
  const [top, base] = [-tickWidth / 2, tickWidth / 2].map((edge) => bottom - millimeter + edge);
  const path = `${left},${top}! ${right},${top}! ${right},${base}! ${left},${base}!`;
  return {name: `rulerTick${millimeter}`, type: 'solid', anchor: 'SoftN', density, edgeRadius: 0.15, path};
}

/** Returns the machine's ear rods, forehead rest and ruler. They keep their true size and stay upright. */
export function createFixtureLayers({fixtures: fixtureNames, ruler}, landmarks) {
  const ticks = Array.from({length: ruler.lengthMm + 1}, (_, millimeter) => createTick(ruler, millimeter));
  return [...fixtureNames.map((name) => fixtures[name]), ...ticks].map((layer) =>
    moveLayer(traceLayer({...layer, ...RIGID_APPEARANCE}), (point) => addVectors(point, landmarks[layer.anchor])),
  );
}

/** Returns the centres of the first and last ticks of the ruler, which lie `ruler.lengthMm` apart. */
export function locateRulerEnds({ruler}, landmarks) {
  const start = addVectors(landmarks.SoftN, toPoint(ruler.offset));
  return [0, -ruler.lengthMm].map((y) => addVectors(start, {x: ruler.tickLengths.major / 2, y}));
}
