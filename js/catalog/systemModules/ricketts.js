import conclusions from '../../../json/conclusions/ricketts.json';
import reference from '../../../json/references/ricketts.json';
import system from '../../../json/systems/ricketts.json';
import {calculateVert, describeAxes} from '../../core/systems/ricketts';
import {withAnatomy} from './withAnatomy';

const functions = {calculateVert, describeAxes: withAnatomy(describeAxes)};

export const ricketts = {definition: {...system, ...conclusions}, reference, functions};
