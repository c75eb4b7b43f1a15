// A live path is the flat list of an outline's Bézier coordinates in image pixels. It is redrawn on the UI thread.
import {getCurves} from '../anatomy/spline';
import {convertHandleDrag, getGestureTransform} from './gestures';
import {isLowerTooth} from './moves';

export const IDENTITY = {cosine: 1, sine: 0, x: 0, y: 0};

export function createLivePath(structure) {
  const curves = getCurves(structure);
  const points = curves.flatMap(({startControl, endControl, end}) => [startControl, endControl, end]);
  return [curves[0].start, ...points].flatMap(({x, y}) => [x, y]);
}

/** Returns the screen point of the image point (`x`, `y`) after the similarity `transform`, under `view`. */
export function projectPoint(x, y, transform, view) {
  'worklet';
  return {
    x: (transform.cosine * x - transform.sine * y + transform.x) * view.scale + view.x,
    y: (transform.sine * x + transform.cosine * y + transform.y) * view.scale + view.y,
  };
}

/** Returns the SVG path data of the live `paths` after `transform`, under `view`. */
export function buildLivePathData(paths, transform, view) {
  'worklet';
  let data = '';
  for (const path of paths) {
    for (let index = 0; index < path.length; index += 2) {
      const {x, y} = projectPoint(path[index], path[index + 1], transform, view);
      data += `${['M', ' C'][index / 2] ?? ' '}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
    }
  }
  return data;
}

/**
 * Returns `{segment, transform}` for the viewer's `drag`, or null without one. A released drag lingers until its move
 * is drawn; its handle is then no longer among `handles`, and the drag no longer counts.
 */
export function resolveDrag(drag, handles, gestureStarts) {
  'worklet';
  const handle = drag && handles.find(({id}) => id === drag.id);
  if (!handle) {
    return null;
  }
  const start = gestureStarts[handle.segment];
  return {segment: handle.segment, transform: getGestureTransform(start, convertHandleDrag(start, handle, drag).move)};
}

/** Returns the transform that `resolvedDrag` applies to `segment`, or null when it leaves that segment alone. */
export function getDragTransform(resolvedDrag, segment) {
  'worklet';
  const isCarried = resolvedDrag?.segment === 'mandible' && isLowerTooth(segment);
  return isCarried || resolvedDrag?.segment === segment ? resolvedDrag.transform : null;
}
