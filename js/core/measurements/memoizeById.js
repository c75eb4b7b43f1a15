/** Returns `calculate` with its result cached for each id. `results` may hold results that are already known. */
export function memoizeById(calculate, results = new Map()) {
  return (id) => {
    let result = results.get(id);
    if (result === undefined) {
      result = calculate(id);
      results.set(id, result);
    }
    return result;
  };
}
