import {colors} from '../../theme/colors';
import {useTabPane} from './useTabPane';

/** Returns the style that lays a sheet over the tabs, so that a drawing beside or above them stays in view. */
export function useSheetStyle() {
  const {width, right} = useTabPane();
  return {alignSelf: 'flex-end', maxWidth: width, marginRight: right, boxShadow: `0 0 20px -6px ${colors.scrim}`};
}
