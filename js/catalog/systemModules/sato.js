import conclusions from '../../../json/conclusions/sato.json';
import reference from '../../../json/references/sato.json';
import system from '../../../json/systems/sato.json';
import * as functions from '../../core/systems/sato';

export const sato = {definition: {...system, ...conclusions}, reference, functions};
