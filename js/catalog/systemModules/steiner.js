import conclusions from '../../../json/conclusions/steiner.json';
import reference from '../../../json/references/steiner.json';
import system from '../../../json/systems/steiner.json';
import * as functions from '../../core/systems/steiner';

export const steiner = {definition: {...system, ...conclusions}, reference, functions};
