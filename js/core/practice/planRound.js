// A round is a list of items `{code, sampleId}`. A `context` is `{schedule, samples, random}`, where `random` returns
// numbers from 0 up to 1, as Math.random does.

export const ROUND_LENGTH = 10;

const MAX_LEADING_WEAK_COUNT = 3;
const MAX_DRILL_REPEAT_COUNT = 5;

/** Returns the id of one of `samples` that scores all `codes`. It is not among `usedIds`, unless all such ids are. */
function pickSampleId(codes, usedIds, {samples, random}) {
  const sampleIds = samples
    .filter(({unscoredCodes}) => !unscoredCodes.some((code) => codes.includes(code)))
    .map(({id}) => id);
  const unusedIds = sampleIds.filter((id) => !usedIds.includes(id));
  const candidateIds = unusedIds.length > 0 ? unusedIds : sampleIds;
  return candidateIds[Math.floor(random() * candidateIds.length)];
}

/** Chooses a round's landmarks from `codes`: a few weak ones, then new ones in order, then the least recently seen. */
export function chooseRoundCodes(codes, schedule) {
  const newCodes = codes.filter((code) => !schedule[code]);
  const practicedCodes = codes
    .filter((code) => schedule[code])
    .sort((first, second) => schedule[first].practicedOn.localeCompare(schedule[second].practicedOn));
  const weakCodes = practicedCodes.filter((code) => !schedule[code].isOnTarget);
  const rankedCodes = [...weakCodes.slice(0, MAX_LEADING_WEAK_COUNT), ...newCodes, ...weakCodes, ...practicedCodes];
  return [...new Set(rankedCodes)].slice(0, ROUND_LENGTH);
}

/** Returns the id of one patient for all `codes`, if possible one on whom none of them was last attempted. */
export function pickSharedSampleId(codes, context) {
  const lastIds = codes.map((code) => context.schedule[code]?.sampleId);
  return pickSampleId(codes, lastIds, context);
}

export function planGuidedRound(codes, context) {
  const sampleId = pickSharedSampleId(codes, context);
  return codes.map((code) => ({code, sampleId}));
}

/** Plans each of `codes`, which may repeat, on a patient other than those of its last attempt and its repeats. */
export function planMixedRound(codes, context) {
  const items = [];
  for (const code of codes.slice(0, ROUND_LENGTH)) {
    const plannedIds = items.filter((item) => item.code === code).map(({sampleId}) => sampleId);
    items.push({code, sampleId: pickSampleId([code], [context.schedule[code]?.sampleId, ...plannedIds], context)});
  }
  return items;
}

/** Plans a few `codes` in turn, each on several patients. */
export function planDrill(codes, context) {
  const repeatCount = Math.min(MAX_DRILL_REPEAT_COUNT, Math.floor(ROUND_LENGTH / codes.length));
  return planMixedRound(Array.from({length: repeatCount}, () => codes).flat(), context);
}
