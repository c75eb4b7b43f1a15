import caseFile from '../../../json/samples.json';
import {buildScene} from '../../samples/buildScene';
import {describeSample} from '../../samples/describeSample';
import {PATIENTS} from '../../samples/patients';
import {computeDistanceField} from '../../samples/raster/distanceField';
import {getClippedBounds, sampleGrid} from '../../samples/raster/grid';
import {renderRadiograph} from '../../samples/render/renderRadiograph';

const CONTACT_TOLERANCE_MM = 0.4;
const [ADAM] = PATIENTS;

function measureIncisorOverlap({layers, bounds}) {
  const [upper, lower] = ['U1', 'L1'].map((id) => layers.find(({name}) => name === `${id} 0.5 tooth`).points);
  const {distances} = computeDistanceField(upper, true, getClippedBounds(upper, 2, bounds), 0.1);
  return Math.max(...lower.map(({x, y}) => sampleGrid(distances, x, y)));
}

describe.each(PATIENTS)('scene of $id', (patient) => {
  let scene;

  beforeAll(() => {
    scene = buildScene(patient);
  });

  it('gives the committed entry of json/samples.json', () => {
    expect(describeSample(patient, scene)).toEqual(caseFile.cases.find(({id}) => id === patient.id));
  });

  it('keeps the lower incisor out of the upper incisor', () => {
    expect(measureIncisorOverlap(scene)).toBeLessThan(CONTACT_TOLERANCE_MM);
  });
});

it('renders equal pixels from equal scenes', () => {
  const scene = buildScene(ADAM);
  const sellaLayers = scene.layers.filter(({name}) => name.startsWith('s'));
  const sellaScene = {...scene, layers: sellaLayers, bounds: {left: -8, top: -8, right: 8, bottom: 8}};
  const pixels = renderRadiograph(sellaScene);
  expect(new Set(pixels).size).toBeGreaterThan(50);
  expect(renderRadiograph(sellaScene)).toEqual(pixels);
});

it('rejects a patient whose chin has no most anterior point', () => {
  expect(() => buildScene({...ADAM, jaws: {...ADAM.jaws, chin: [-25, 8]}})).toThrow(/no extreme point .* of Pog/);
});

it('names an unknown trait', () => {
  expect(() => buildScene({...ADAM, traits: ['absentTrait']})).toThrow('Unknown trait "absentTrait"');
});
