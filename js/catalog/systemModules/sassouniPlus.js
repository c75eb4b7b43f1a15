import conclusions from '../../../json/conclusions/sassouni-plus.json';
import reference from '../../../json/references/sassouni-plus.json';
import system from '../../../json/systems/sassouni-plus.json';
import * as functions from '../../core/systems/sassouniPlus';

export const sassouniPlus = {definition: {...system, ...conclusions}, reference, functions};
