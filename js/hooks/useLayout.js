import {useWindowDimensions} from 'react-native';
import {spacing} from '../theme/spacing';

const TABLET_MIN_SIDE = 600;
const LARGE_TEXT_SCALE = 1.3;

/** Classifies the live window, so that a narrow split view gets the phone layout. */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return {
    width,
    height,
    fontScale,
    isTablet,
    isLandscape: width > height,
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
    margin: isTablet ? spacing.huge : spacing.large,
  };
}
