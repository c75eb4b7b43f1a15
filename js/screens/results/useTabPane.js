import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RAIL_WIDTH} from '../../components/NavigationRail';
import {useLayout} from '../../hooks/useLayout';

const TABLET_PANE_SHARE = 0.56;
const PHONE_PANE_SHARE = 0.54;
const MIN_PHONE_PANE_WIDTH = 356;

/** Returns the `width` of the pane that holds the tabs, and its distance `right` from the window's right edge. */
export function useTabPane() {
  const {width, isTablet, isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  if (isTablet) {
    const right = RAIL_WIDTH + insets.right;
    return {width: Math.round((width - right) * (isLandscape ? TABLET_PANE_SHARE : 1)), right};
  }
  if (isLandscape) {
    const safeWidth = width - insets.left - insets.right;
    return {width: Math.max(MIN_PHONE_PANE_WIDTH, Math.round(safeWidth * PHONE_PANE_SHARE)), right: insets.right};
  }
  return {width, right: 0};
}
