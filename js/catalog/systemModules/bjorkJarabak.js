import conclusions from '../../../json/conclusions/bjork-jarabak.json';
import reference from '../../../json/references/bjork-jarabak.json';
import system from '../../../json/systems/bjork-jarabak.json';

export const bjorkJarabak = {definition: {...system, ...conclusions}, reference};
