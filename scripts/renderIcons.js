import path from 'node:path';
import sharp from 'sharp';
import {BRAND_MARK_SIZE, buildBrandMarkShapes} from '../js/core/brand/brandMark';
import {serializeShapes} from '../js/core/shapes/serializeShapes';
import {colors} from '../js/theme/colors';
import {PROJECT_DIRECTORY} from './expoCommand';

const IOS_DIRECTORY = 'ios/Turcica/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

// `margin` surrounds the mark, in its own units. An adaptive icon shows only the middle two thirds of its layer.
const STYLES = {
  square: {margin: 0, cornerRadius: 0, isFullBleed: true, hasBackground: true},
  tile: {margin: 40, cornerRadius: 265, isFullBleed: false, hasBackground: true},
  adaptive: {margin: 256, isFullBleed: true, hasBackground: false},
};

const ICONS = [
  {filePath: `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, sizePx: 1024, style: STYLES.square},
  {filePath: `${IOS_DIRECTORY}/SplashScreenLogo.imageset/logo@3x.png`, sizePx: 288, style: STYLES.tile},
  {filePath: `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher.png`, sizePx: 192, style: STYLES.tile},
  {filePath: `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_foreground.png`, sizePx: 432, style: STYLES.adaptive},
  {filePath: `${ANDROID_DIRECTORY}/drawable-xxxhdpi/splashscreen_logo.png`, sizePx: 384, style: STYLES.tile},
];

function buildIconSvg({margin, cornerRadius, isFullBleed, hasBackground}) {
  const size = BRAND_MARK_SIZE + 2 * margin;
  const background = {
    type: 'rect',
    x: -margin,
    y: -margin,
    width: size,
    height: size,
    rx: cornerRadius,
    fill: 'url(#teal)',
  };
  const shapes = [...(hasBackground ? [background] : []), ...buildBrandMarkShapes(colors.background, isFullBleed)];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">
    <linearGradient id="teal" x2="0" y2="1">
      <stop stop-color="${colors.brand}"/><stop offset="1" stop-color="${colors.primary}"/>
    </linearGradient>${serializeShapes(shapes)}</svg>`;
}

for (const {filePath, sizePx, style} of ICONS) {
  const image = sharp(Buffer.from(buildIconSvg(style))).resize(sizePx);
  // The App Store rejects an icon that has an alpha channel.
  (style === STYLES.square ? image.removeAlpha() : image).toFile(path.join(PROJECT_DIRECTORY, filePath));
}
