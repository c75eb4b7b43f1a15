import {escapeMarkup} from './escapeMarkup';

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function serializeShape({type, text = '', ...attributes}) {
  const attributeText = Object.entries({fill: type === 'text' ? undefined : 'none', ...attributes})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${convertToKebabCase(name)}="${escapeMarkup(value)}"`)
    .join(' ');
  return `<${type} ${attributeText}>${escapeMarkup(text)}</${type}>`;
}

/** Returns the SVG elements that ShapeCanvas draws for `shapes`. */
export function serializeShapes(shapes) {
  return shapes.map(serializeShape).join('');
}
