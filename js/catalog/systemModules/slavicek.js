import conclusions from '../../../json/conclusions/slavicek.json';
import reference from '../../../json/references/slavicek.json';
import system from '../../../json/systems/slavicek.json';

export const slavicek = {definition: {...system, ...conclusions}, reference};
