import {useState} from 'react';
import {DEFAULT_ADJUSTMENTS} from '../../core/viewer/imageAdjustments';

/** Returns `[adjustments, setAdjustments]` for RadiographViewer and ImageAdjustmentSheet. */
export function useImageAdjustments() {
  return useState(DEFAULT_ADJUSTMENTS);
}
