import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Text} from 'react-native-svg';
import {fontFamilies} from '../theme/fonts';

const ELEMENTS = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

// A redrawn figure keeps most of its shapes, and parsing their attributes again is the main cost of a redraw.
const Shape = memo(function Shape({type, ...attributes}) {
  if (type === 'text') {
    const {text, fontWeight = 400, ...textAttributes} = attributes;
    return (
      <Text fontFamily={fontFamilies[fontWeight]} {...textAttributes}>
        {text}
      </Text>
    );
  }
  const Element = ELEMENTS[type];
  return <Element fill="none" {...attributes} />;
});

/**
 * Draws `shapes`, each `{type, ...SVG attributes}`; a shape has no fill unless it names one. The canvas takes no
 * touches. `label` is the drawing's text equivalent; without one, screen readers skip it.
 */
export const ShapeCanvas = memo(function ShapeCanvas({shapes, width, height, viewBox, label, style}) {
  const accessibilityProps = label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true};
  return (
    <View style={[{width, height, pointerEvents: 'none'}, style]} {...accessibilityProps}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {shapes.map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});
