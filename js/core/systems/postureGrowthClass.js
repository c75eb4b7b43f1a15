import {lowerFirstWord} from '../conclusions/lowerFirstWord';
import {removeFloatError} from '../norms/rounding';

const CONCAVITY_LIMIT_PERCENT = 7;
const SQUARE_RATIO_RANGE = {min: 0.9, max: 1.1};
const TRAPEZOID_TAPER_LIMIT = 0.95;

// A stage is borderline when one of these alternative limits changes it.
const CONCAVITY_LIMITS_PERCENT = [5, CONCAVITY_LIMIT_PERCENT, 9];
const SHAPE_LIMIT_OFFSETS = [-0.03, 0, 0.03];

const PHASES = ['prepubertal', 'circumpubertal', 'postpubertal'];

function classifyShape(shapeRatio, limitOffset = 0) {
  const adjustedRatio = removeFloatError(shapeRatio - limitOffset);
  if (adjustedRatio > SQUARE_RATIO_RANGE.max) {
    return 'vertical';
  }
  return adjustedRatio < SQUARE_RATIO_RANGE.min ? 'horizontal' : 'square';
}

/** Returns the stage number from 1 to 6, or null when a vertebra is concave below a flat one. */
function findStageNumber(values, concavityLimit, shapeLimitOffset) {
  const isConcave = [values.c2Concavity, values.c3Concavity, values.c4Concavity].map(
    (depth) => depth >= concavityLimit,
  );
  const firstFlatIndex = isConcave.indexOf(false);
  if (firstFlatIndex !== -1) {
    return isConcave.includes(true, firstFlatIndex) ? null : firstFlatIndex + 1;
  }
  const tallestShape = classifyShape(Math.max(values.c3ShapeRatio, values.c4ShapeRatio), shapeLimitOffset);
  return {horizontal: 4, square: 5, vertical: 6}[tallestShape];
}

function describePhase(firstStageNumber, lastStageNumber, t) {
  const [firstPhase, lastPhase] = [firstStageNumber, lastStageNumber].map((number) =>
    t(`findings.maturation.phases.${PHASES[Math.ceil(number / 2) - 1]}`),
  );
  return firstPhase === lastPhase
    ? firstPhase
    : t('findings.maturation.phaseRange', {first: firstPhase, last: lowerFirstWord(lastPhase)});
}

/** Returns the cervical maturation stage, with the range of stages that slightly different limits would give. */
export function stageMaturation(values, {t}) {
  const stageNumber = findStageNumber(values, CONCAVITY_LIMIT_PERCENT, 0);
  if (stageNumber === null) {
    return {
      stage: 'unusual',
      stageText: t('findings.maturation.noStage'),
      stageNumbers: [],
      phase: '',
      isBorderline: false,
    };
  }
  const candidates = CONCAVITY_LIMITS_PERCENT.flatMap((limit) =>
    SHAPE_LIMIT_OFFSETS.map((offset) => findStageNumber(values, limit, offset) ?? stageNumber),
  );
  const first = Math.min(...candidates);
  const last = Math.max(...candidates);
  return {
    stage: `CS${stageNumber}`,
    stageText: first === last ? `CS${first}` : `CS${first}–CS${last}`,
    stageNumbers: Array.from({length: last - first + 1}, (_, index) => first + index),
    phase: describePhase(first, last, t),
    isBorderline: first !== last,
  };
}

function classifyBody(shapeRatio, taperRatio) {
  const shape = classifyShape(shapeRatio);
  return shape === 'horizontal' && taperRatio < TRAPEZOID_TAPER_LIMIT ? 'trapezoid' : shape;
}

/** Describes the lower border of `vertebraId` and, for C3 and C4, the shape of its body. */
export function describeVertebra(values, {formatFact, t}, {vertebraId}) {
  const prefix = vertebraId.toLowerCase();
  const concavity = values[`${prefix}Concavity`];
  const shapeRatio = values[`${prefix}ShapeRatio`] ?? null;
  const taperRatio = values[`${prefix}TaperRatio`] ?? null;
  const isConcave = concavity >= CONCAVITY_LIMIT_PERCENT;
  const shape = shapeRatio === null ? null : classifyBody(shapeRatio, taperRatio);
  const borderType = isConcave ? 'concave' : 'flat';
  const borderName = t(`findings.maturation.borderNames.${borderType}`);
  return {
    id: vertebraId,
    isConcave,
    concavity,
    concavityText: formatFact(`${prefix}Concavity`),
    shape,
    shapeRatio,
    taperRatio,
    border: t(`findings.maturation.borders.${borderType}`),
    body: shape && t(`findings.maturation.bodies.${shape}`),
    description: shape === null ? borderName : t(`findings.maturation.forms.${shape}`, {borderName}),
  };
}

/** Returns the data from which the three vertebrae and their stage are drawn. */
export function buildMaturationFigure({staging, c2Form, c3Form, c4Form}) {
  const {stage, stageText, stageNumbers} = staging;
  return {stage: stage === 'unusual' ? null : stage, stageText, stageNumbers, vertebrae: [c2Form, c3Form, c4Form]};
}
