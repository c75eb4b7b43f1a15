import conclusions from '../../../json/conclusions/kim.json';
import reference from '../../../json/references/kim.json';
import system from '../../../json/systems/kim.json';

export const kim = {definition: {...system, ...conclusions}, reference};
