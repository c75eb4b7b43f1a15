import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';
import {predictLandmarkRegion} from '../../catalog/anatomy';
import {createBox} from '../../core/viewer/labelLayout';
import {clipRectangle, getBoundingRectangle} from '../../core/viewer/viewTransform';
import {useLayout} from '../../hooks/useLayout';
import {selectSettings} from '../../state/settings';

const TABLET_REGION_SCALE = 1.5;
const OVERVIEW_MARGIN_FRACTION = 0.08;
const MIN_OVERVIEW_POINT_COUNT = 3;

function findOverview({codes, points, patient}) {
  const placedPoints = codes.map((code) => points[code]).filter(Boolean);
  const margin = OVERVIEW_MARGIN_FRACTION * Math.min(patient.widthPx, patient.heightPx);
  return placedPoints.length < MIN_OVERVIEW_POINT_COUNT ? null : getBoundingRectangle(placedPoints, margin);
}

function findRegion({points, patient}, code, regionScale) {
  const region = predictLandmarkRegion(code, points, patient.mmPerPx);
  if (!region) {
    return null;
  }
  const center = points[code] ?? {x: region.x + region.width / 2, y: region.y + region.height / 2};
  return createBox(center, region.width * regionScale, region.height * regionScale);
}

/**
 * Moves the viewer to each new prompt: to its point, or to where the atlas expects it, and at the end to the whole
 * tracing. Returns the rectangle on which the viewer opens.
 */
export function useGuidedView(viewerRef, session) {
  const {prompt, patient} = session;
  const {isGuidedViewEnabled} = useSelector(selectSettings);
  const regionScale = useLayout().isTablet ? TABLET_REGION_SCALE : 1;
  const findRectangle = () => {
    if (!isGuidedViewEnabled) {
      return null;
    }
    const rectangle = prompt.code === null ? findOverview(session) : findRegion(session, prompt.code, regionScale);
    return rectangle && clipRectangle(rectangle, {width: patient.widthPx, height: patient.heightPx});
  };
  const [initialRectangle] = useState(findRectangle);

  const showPromptRegion = useEffectEvent((request) => {
    // Until the atlas can predict a region, the view stays as the user has set it.
    const rectangle = !request.keepsView && findRectangle();
    if (rectangle) {
      viewerRef.current?.showRectangle(rectangle);
    }
  });
  useEffect(() => showPromptRegion(prompt.request), [prompt.request]);
  return initialRectangle;
}
