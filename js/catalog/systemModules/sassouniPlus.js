import conclusions from '../../../json/conclusions/sassouni-plus.json';
import reference from '../../../json/references/sassouni-plus.json';
import system from '../../../json/systems/sassouni-plus.json';
import {classifyPlanes, describeArcs} from '../../core/systems/sassouniPlus';
import {withAnatomy} from './withAnatomy';

const functions = {classifyPlanes: withAnatomy(classifyPlanes), describeArcs: withAnatomy(describeArcs)};

export const sassouniPlus = {definition: {...system, ...conclusions}, reference, functions};
