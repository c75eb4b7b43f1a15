import {serializeShapes} from '../../../core/shapes/serializeShapes';

it('writes attributes under their SVG names, unfilled by default', () => {
  expect(serializeShapes([{type: 'circle', r: 5, strokeWidth: 2, opacity: undefined}])).toBe(
    '<circle fill="none" r="5" stroke-width="2"></circle>',
  );
});

it('keeps markup in a label as text', () => {
  expect(serializeShapes([{type: 'text', x: 1, text: '<b>&'}])).toBe('<text x="1">&lt;b&gt;&amp;</text>');
});
