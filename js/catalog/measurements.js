import archial from '../../json/measurements/archial.json';
import cranialBase from '../../json/measurements/cranialBase.json';
import incisors from '../../json/measurements/incisors.json';
import jawRelation from '../../json/measurements/jawRelation.json';
import mandible from '../../json/measurements/mandible.json';
import maturation from '../../json/measurements/maturation.json';
import maxilla from '../../json/measurements/maxilla.json';
import occlusion from '../../json/measurements/occlusion.json';
import posture from '../../json/measurements/posture.json';
import softTissue from '../../json/measurements/softTissue.json';
import vertical from '../../json/measurements/vertical.json';
import constructions from '../../json/measurements/constructions.json';
import {createMeasurementEngine} from '../core/measurements/createMeasurementEngine';
import {ATLAS} from './anatomy';

const definitions = [
  cranialBase,
  maxilla,
  mandible,
  jawRelation,
  vertical,
  archial,
  incisors,
  occlusion,
  softTissue,
  posture,
  maturation,
].flat();

export const {
  measurements: MEASUREMENTS,
  hasMeasurement,
  getMeasurement,
  measureCase,
  getUnavailableReason,
  getMeasurementGeometry,
  getConstructedPoints,
  getConstructedLines,
  isFacingLeft,
} = createMeasurementEngine({definitions, constructions, meanShape: ATLAS.points});
