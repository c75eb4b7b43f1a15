import conclusions from '../../../json/conclusions/posture-growth-class.json';
import reference from '../../../json/references/posture-growth-class.json';
import system from '../../../json/systems/posture-growth-class.json';
import * as functions from '../../core/systems/postureGrowthClass';

export const postureGrowthClass = {definition: {...system, ...conclusions}, reference, functions};
