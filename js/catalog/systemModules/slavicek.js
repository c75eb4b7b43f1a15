import conclusions from '../../../json/conclusions/slavicek.json';
import reference from '../../../json/references/slavicek.json';
import system from '../../../json/systems/slavicek.json';
import {calculateSkullTrend, describeView} from '../../core/systems/slavicek';
import {withAnatomy} from './withAnatomy';

const functions = {calculateSkullTrend, describeView: withAnatomy(describeView)};

export const slavicek = {definition: {...system, ...conclusions}, reference, functions};
