import {formatQuantity} from '../format/formatNumber';
import {roundForUnit} from '../norms/rounding';

const IDEAL_ANB = 2;
const COMPROMISE_ANB_RANGE = {min: -1, max: 8};

/** Returns Steiner's acceptable incisor positions for `anb`, or null outside his table, which is not extrapolated. */
export function calculateCompromise({anb}) {
  if (anb < COMPROMISE_ANB_RANGE.min || anb > COMPROMISE_ANB_RANGE.max) {
    return null;
  }
  const excess = anb - IDEAL_ANB;
  return {u1Distance: 4 - excess, u1Angle: 22 - excess, l1Distance: 4 + excess / 4, l1Angle: 25 + excess};
}

function buildChevron(id, values, {decimalSeparator, getValue, t}) {
  const describeQuantity = (value, unit) =>
    value === null || (unit === 'mm' && !getValue('isCalibrated'))
      ? null
      : {value, text: formatQuantity(roundForUnit(value, unit), unit, {decimalSeparator, trimsZeros: id === 'ideal'})};
  return {
    id,
    label: t(`findings.steiner.${id}`),
    anb: describeQuantity(values.anb, '°'),
    u1Distance: describeQuantity(values.u1Distance, 'mm'),
    u1Angle: describeQuantity(values.u1Angle, '°'),
    l1Distance: describeQuantity(values.l1Distance, 'mm'),
    l1Angle: describeQuantity(values.l1Angle, '°'),
    pogToNb: describeQuantity(values.pogToNb, 'mm'),
  };
}

/** Returns the ideal chevron, the patient's and, where ANB is within the table, the compromise. */
export function buildChevrons({anb, u1ToNaAngle, l1ToNbAngle}, facts) {
  const {getValue} = facts;
  const pogToNb = getValue('pogToNb');
  const ideal = {anb: IDEAL_ANB, pogToNb: null, ...calculateCompromise({anb: IDEAL_ANB})};
  const patient = {
    anb,
    pogToNb,
    u1Distance: getValue('u1ToNaDistance'),
    u1Angle: u1ToNaAngle,
    l1Distance: getValue('l1ToNbDistance'),
    l1Angle: l1ToNbAngle,
  };
  const chevrons = [buildChevron('ideal', ideal, facts), buildChevron('patient', patient, facts)];
  if (facts.isAvailable('compromise')) {
    const compromise = {
      anb,
      pogToNb,
      u1Distance: getValue('compromise.u1Distance'),
      u1Angle: getValue('compromise.u1Angle'),
      l1Distance: getValue('compromise.l1Distance'),
      l1Angle: getValue('compromise.l1Angle'),
    };
    chevrons.push(buildChevron('compromise', compromise, facts));
  }
  return {chevrons};
}
