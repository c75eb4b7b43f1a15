import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {createLevelView} from '../../../core/diagram/levelView';
import {buildSignatureFigure, buildSignatureOverlay} from '../../../core/diagram/signatures/signatureFigures';
import {i18n} from '../../../i18n/i18n';
import {lightPalette as palette} from '../../../theme/colors';
import {CLASS_II_CASE, keepLandmarks, mirrorCase, omitLandmarks} from '../../fixtures/syntheticCases';
import {findFaultyTexts} from '../../support/findFaultyTexts';

const RECORDED_CASE = {...CLASS_II_CASE, typedValues: {condylarInclination: 48}};

const buildFigure = (signature) =>
  buildSignatureFigure(signature, {width: 327, palette, decimalSeparator: '.', t: i18n.t});
const buildOverlay = (signature) => buildSignatureOverlay(signature, {toView: (point) => point, scale: 1, palette});

describe.each([
  ['ricketts', 'facialAxisAngle'],
  ['sassouni-plus', null],
  ['sato', 'apdi'],
  ['slavicek', 'condylarInclination'],
])('%s', (systemId, shownMeasurementId) => {
  const system = getSystem(systemId);
  const listSignatures = (tracedCase) => analyzeCase(system, tracedCase).signatures;

  it('shows the patient’s result in its figure and its description', () => {
    const {rowsById, summary, signatures} = analyzeCase(system, RECORDED_CASE);
    const expectedText = shownMeasurementId ? rowsById[shownMeasurementId].valueText : summary.title;
    const {shapes, description} = buildFigure(signatures[0]);
    expect(shapes.map((shape) => shape.text)).toContain(expectedText);
    expect(description).toContain(expectedText);
  });

  it('has a figure from the required landmarks alone', () => {
    expect(listSignatures(keepLandmarks(RECORDED_CASE, system.requiredLandmarkCodes)).map(buildFigure)).toHaveLength(1);
  });

  it('draws no faulty shape when any one landmark is missing', () => {
    const signatures = system.landmarkCodes.flatMap((code) => listSignatures(omitLandmarks(RECORDED_CASE, [code])));
    expect(findFaultyTexts([signatures.map(buildFigure), signatures.map(buildOverlay)])).toEqual([]);
  });

  it('has a figure of the same height for a mirrored image', () => {
    const [height, mirroredHeight] = [RECORDED_CASE, mirrorCase(RECORDED_CASE)].map(
      (tracedCase) => buildFigure(listSignatures(tracedCase)[0]).height,
    );
    expect(Math.abs(mirroredHeight - height)).toBeLessThanOrEqual(1);
  });
});

it('turns a left-facing face to the right without inverting it', () => {
  const [porion, orbitale, menton] = [
    {x: 100, y: 0},
    {x: 0, y: 0},
    {x: 0, y: 100},
  ];
  const levelLine = {start: porion, end: orbitale};
  const {toView} = createLevelView({
    levelLine,
    isFacingLeft: true,
    framePoints: [porion, menton],
    width: 132,
    maxHeight: 132,
  });
  expect(toView(menton)).toEqual({x: expect.closeTo(116), y: expect.closeTo(116)});
});
