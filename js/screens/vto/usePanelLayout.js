import {useLayout} from '../../hooks/useLayout';

const SIDE_PANEL_WIDTHS = {phone: 370, tablet: 410};
const MAX_SIDE_PANEL_FRACTION = 0.58;
// The panel's height does not follow its content, so that a note that appears during a drag cannot resize the viewer.
const BOTTOM_PANEL_FRACTIONS = {phone: 0.51, tablet: 0.34};
const MIN_WIDTH_FOR_COLUMNS = 800;
const MIN_REGULAR_WIDTH = 360;
// In a lower window the table is out of sight until the panel is scrolled.
const MIN_HEIGHT_FOR_TABLE = 720;

/** Returns the size and the arrangement of the VTO's panel: `sideWidth` in landscape and `bottomHeight` in portrait. */
export function usePanelLayout() {
  const {width, height, isTablet, isLandscape, hasLargeText} = useLayout();
  const device = isTablet ? 'tablet' : 'phone';
  const sideWidth = Math.min(SIDE_PANEL_WIDTHS[device], width * MAX_SIDE_PANEL_FRACTION);
  const hasColumns = isTablet && !isLandscape && width >= MIN_WIDTH_FOR_COLUMNS;
  return {
    sideWidth,
    bottomHeight: height * BOTTOM_PANEL_FRACTIONS[device],
    hasColumns,
    hasStrip: !hasColumns && (hasLargeText || (!isTablet && height < MIN_HEIGHT_FOR_TABLE)),
    isNarrow: (isLandscape ? sideWidth : width) < MIN_REGULAR_WIDTH,
  };
}
