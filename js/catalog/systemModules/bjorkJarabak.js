import conclusions from '../../../json/conclusions/bjork-jarabak.json';
import reference from '../../../json/references/bjork-jarabak.json';
import system from '../../../json/systems/bjork-jarabak.json';
import * as functions from '../../core/systems/bjorkJarabak';

export const bjorkJarabak = {definition: {...system, ...conclusions}, reference, functions};
