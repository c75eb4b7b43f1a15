import conclusions from '../../../json/conclusions/downs.json';
import reference from '../../../json/references/downs.json';
import system from '../../../json/systems/downs.json';
import * as functions from '../../core/systems/downs';

export const downs = {definition: {...system, ...conclusions}, reference, functions};
