/** Window sizes and safe-area insets in points. */
export const DEVICES = {
  smallPhone: {width: 320, height: 568, insets: {top: 20}},
  phone: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  phoneLandscape: {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
  tabletPortrait: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  tablet: {width: 1180, height: 820, insets: {top: 24, bottom: 20}},
  phoneLargeText: {width: 390, height: 844, insets: {top: 47, bottom: 34}, fontScale: 2},
};
