const COMPARISONS = {
  lt: (value, limit) => value < limit,
  lte: (value, limit) => value <= limit,
  gt: (value, limit) => value > limit,
  gte: (value, limit) => value >= limit,
  eq: (value, limit) => value === limit,
};

/** A limit is a number, a fraction `[numerator, denominator]`, or the id of another fact. */
function compileComparison(factId, operator, limit) {
  const compare = COMPARISONS[operator];
  if (!compare) {
    throw new Error(`Unknown operator "${operator}" in the condition on "${factId}".`);
  }
  const isFact = typeof limit === 'string';
  const constant = Array.isArray(limit) ? limit[0] / limit[1] : limit;
  const testCondition = (facts) => {
    const value = facts.getValue(factId);
    const limitValue = isFact ? facts.getValue(limit) : constant;
    return value !== null && limitValue !== null && compare(value, limitValue);
  };
  return {factIds: isFact ? [factId, limit] : [factId], testCondition};
}

function compileClauses(key, expectation) {
  if (key === 'any') {
    const alternatives = expectation.map(compileCondition);
    const testCondition = (facts) => alternatives.some((alternative) => alternative.testCondition(facts));
    return [{factIds: alternatives.flatMap((alternative) => alternative.factIds), testCondition}];
  }
  if (typeof expectation === 'object' && !Array.isArray(expectation)) {
    return Object.entries(expectation).map(([operator, limit]) => compileComparison(key, operator, limit));
  }
  const testCondition = Array.isArray(expectation)
    ? (facts) => expectation.includes(facts.getState(key))
    : (facts) => facts.getState(key) === expectation;
  return [{factIds: [key], testCondition}];
}

const joinTests = (firstTest, secondTest) => (facts) => firstTest(facts) && secondTest(facts);

/**
 * Compiles a condition such as `{"anb": {"gt": 4}, "snb": "below"}` into `{factIds, clauses, testCondition}`.
 * Every entry must hold; `any` lists alternatives. A comparison with an n/a value is false.
 */
export function compileCondition(definition = {}) {
  const clauses = Object.entries(definition).flatMap(([key, expectation]) => compileClauses(key, expectation));
  const [firstTest = () => true, ...otherTests] = clauses.map((clause) => clause.testCondition);
  return {
    factIds: clauses.flatMap((clause) => clause.factIds),
    clauses,
    testCondition: otherTests.reduce(joinTests, firstTest),
  };
}
