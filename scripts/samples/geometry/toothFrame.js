import {addVectors, rotateVector, scaleVector, subtractVectors} from '../../../js/core/geometry/vectors';
import shapes from '../data/teeth/shapes.json';
import {toPoint} from './points';

export function isUpperTooth({id}) {
  return id.startsWith('U');
}

/**
 * Maps `point` of a tooth shape (x mesial or labial, y apical) into the head's frame. The shape's tip lands on
 * `tooth.tip`, and a positive `tooth.tilt` in degrees moves the apex posteriorly.
 */
export function mapToothPoint(tooth, point) {
  const offset = scaleVector(subtractVectors(point, toPoint(shapes[tooth.shape].points.tip)), tooth.size);
  const {x, y} = rotateVector(offset, tooth.tilt);
  return addVectors(tooth.tip, {x, y: isUpperTooth(tooth) ? -y : y});
}

/** Returns the position of the named point of the shape of `tooth`. */
export function locateToothPoint(tooth, pointName) {
  return mapToothPoint(tooth, toPoint(shapes[tooth.shape].points[pointName]));
}
