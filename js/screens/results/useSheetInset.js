import {RAIL_WIDTH} from '../../components/NavigationRail';
import {useLayout} from '../../hooks/useLayout';

/** Returns the `rightInset` that puts a sheet over the tabs, so that a drawing beside them stays in view. */
export function useSheetInset() {
  const {isTablet, isLandscape} = useLayout();
  return isTablet && isLandscape ? RAIL_WIDTH : undefined;
}
