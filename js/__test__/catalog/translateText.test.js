import {analyzeCase} from '../../catalog/analysis';
import {SYSTEMS} from '../../catalog/systems';
import {translateText} from '../../catalog/translateText';
import {i18n} from '../../i18n/i18n';
import {CLASS_II_CASE} from '../fixtures/syntheticCases';

afterEach(() => jest.restoreAllMocks());

it('gives each set of values its own text', () => {
  const texts = [9, 12].map((age) => translateText('analysis.norm.age', {age}));
  expect(texts).toEqual(['Norm for age 9.', 'Norm for age 12.']);
});

it('does not call i18next when a tracing is analysed again', () => {
  const analyzeAllSystems = () => SYSTEMS.map((system) => analyzeCase(system, {...CLASS_II_CASE}));
  analyzeAllSystems();
  const spy = jest.spyOn(i18n, 't');
  analyzeAllSystems();
  expect(spy).not.toHaveBeenCalled();
});
