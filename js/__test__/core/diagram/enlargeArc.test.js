import {enlargeArc} from '../../../core/diagram/enlargeArc';

const center = {x: 0, y: 0};

function createRightAngle(armLength) {
  return {
    lines: [
      {start: center, end: {x: 200, y: 0}},
      {start: center, end: {x: 0, y: armLength}},
    ],
    arcs: [{center, radius: 10, startAngle: 0, sweepAngle: 90, kind: 'angle'}],
  };
}

it('grows the arc to the target radius when both arms are long enough', () => {
  expect(enlargeArc(createRightAngle(200), 40).arcs[0].radius).toBe(40);
});

it('keeps the arc within the shorter arm', () => {
  expect(enlargeArc(createRightAngle(20), 40).arcs[0].radius).toBeLessThan(20);
});
