import {useLayout} from '../../../hooks/useLayout';

const NARROW_WIDTH = 360;

/** Returns whether the round's panel is short of room: on a phone that is small, sideways or set to large text. */
export function useIsCompactPanel() {
  const {width, isTablet, isLandscape, hasLargeText} = useLayout();
  return !isTablet && (isLandscape || hasLargeText || width < NARROW_WIDTH);
}
