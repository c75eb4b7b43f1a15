import conclusions from '../../../json/conclusions/hasund.json';
import reference from '../../../json/references/hasund.json';
import system from '../../../json/systems/hasund.json';
import * as functions from '../../core/systems/hasund';

export const hasund = {definition: {...system, ...conclusions}, reference, functions};
