import {Dimensions} from 'react-native';

/** Returns the maxFontSizeMultiplier of the Text that rendered `element`. The browser has no such attribute. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  const props = {};
  // The Text is one of the components between this element and its parent element.
  for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
}

function scaleText(element, fontScale) {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.dataset.fontScale = scale;
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Enlarges all text by `fontScale`, as a phone's text size setting does. Call it before the app mounts. */
export function emulateFontScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  const scaleNewText = () =>
    [...document.querySelectorAll(':is([dir="auto"], [dir="ltr"], [dir="auto"] > span):not(html, [data-font-scale])')]
      .reverse()
      .forEach((element) => scaleText(element, fontScale));
  new MutationObserver(scaleNewText).observe(document.body, {childList: true, subtree: true});
}
