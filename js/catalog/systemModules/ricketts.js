import conclusions from '../../../json/conclusions/ricketts.json';
import reference from '../../../json/references/ricketts.json';
import system from '../../../json/systems/ricketts.json';
import * as functions from '../../core/systems/ricketts';

export const ricketts = {definition: {...system, ...conclusions}, reference, functions};
