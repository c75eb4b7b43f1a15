import {fontFamilies} from './fonts';

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontFamily: fontFamilies[700], letterSpacing: -0.6},
  title: {fontSize: 22, lineHeight: 28, fontFamily: fontFamilies[600], letterSpacing: -0.35},
  heading: {fontSize: 17, lineHeight: 22, fontFamily: fontFamilies[600], letterSpacing: -0.2},
  label: {fontSize: 15, lineHeight: 20, fontFamily: fontFamilies[600], letterSpacing: -0.1},
  body: {fontSize: 15, lineHeight: 20, fontFamily: fontFamilies[400], letterSpacing: -0.1},
  small: {fontSize: 13, lineHeight: 18, fontFamily: fontFamilies[400]},
  caption: {fontSize: 12, lineHeight: 16, fontFamily: fontFamilies[400]},
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: fontFamilies[600],
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
