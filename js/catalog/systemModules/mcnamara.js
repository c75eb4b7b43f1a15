import conclusions from '../../../json/conclusions/mcnamara.json';
import reference from '../../../json/references/mcnamara.json';
import system from '../../../json/systems/mcnamara.json';
import * as functions from '../../core/systems/mcnamara';

export const mcnamara = {definition: {...system, ...conclusions}, reference, functions};
