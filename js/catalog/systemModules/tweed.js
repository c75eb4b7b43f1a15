import conclusions from '../../../json/conclusions/tweed.json';
import reference from '../../../json/references/tweed.json';
import system from '../../../json/systems/tweed.json';
import * as functions from '../../core/systems/tweed';

export const tweed = {definition: {...system, ...conclusions}, reference, functions};
