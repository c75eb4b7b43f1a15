import dayjs from 'dayjs';
import {mapValues} from './geometry/points';

const roundCoordinate = (value) => Math.round(value * 100) / 100;

/** Returns the entry of json/samples.json for `patient`, with the positions of `scene` in image pixels. */
export function describeSample(patient, scene) {
  const {id, label, sex, birthDate, takenAt, isNaturalHeadPosition, isFacingLeft, teachingNote} = patient;
  const {widthPx, heightPx, mmPerPx, ruler} = scene.machine;
  const {left, top, right} = scene.bounds;
  const toPixels = ({x, y}) =>
    [isFacingLeft ? right - x : x - left, y - top].map((mm) => roundCoordinate(mm / mmPerPx));
  return {
    id,
    label,
    sex,
    birthDate,
    takenAt,
    ageYears: dayjs(takenAt).diff(birthDate, 'year'),
    widthPx,
    heightPx,
    mmPerPx,
    calibPoints: scene.rulerEnds.map(toPixels),
    calibLengthMm: ruler.lengthMm,
    isNaturalHeadPosition,
    teachingNote,
    unscoredCodes: patient.unscoredCodes,
    landmarks: mapValues(scene.landmarks, toPixels),
  };
}
