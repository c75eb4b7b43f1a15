import {analyzeCase} from '../../../catalog/analysis';
import {SYSTEMS} from '../../../catalog/systems';
import {findFaultyTexts} from '../../support/findFaultyTexts';
import {findRuleWitnesses} from '../../support/findRuleWitnesses';

describe.each(SYSTEMS)('$id', (system) => {
  let witnesses;

  beforeAll(() => {
    witnesses = findRuleWitnesses(system);
  });

  it('has a tracing that reaches each rule', () => {
    const unreachedRuleNames = witnesses.filter(({tracedCase}) => tracedCase === null).map(({name}) => name);
    expect(unreachedRuleNames).toEqual([]);
  });

  it('fills every placeholder of each rule', () => {
    const tracedCases = [...new Set(witnesses.map(({tracedCase}) => tracedCase))].filter(Boolean);
    expect(tracedCases.flatMap((tracedCase) => findFaultyTexts(analyzeCase(system, tracedCase)))).toEqual([]);
  });
});
