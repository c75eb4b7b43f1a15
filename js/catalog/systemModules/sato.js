import conclusions from '../../../json/conclusions/sato.json';
import reference from '../../../json/references/sato.json';
import system from '../../../json/systems/sato.json';
import {compareIncisors, countCrowdingSigns, describeFrame} from '../../core/systems/sato';
import {withAnatomy} from './withAnatomy';

const functions = {compareIncisors, countCrowdingSigns, describeFrame: withAnatomy(describeFrame)};

export const sato = {definition: {...system, ...conclusions}, reference, functions};
