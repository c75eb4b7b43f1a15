import conclusions from '../../../json/conclusions/bjork-jarabak.json';
import reference from '../../../json/references/bjork-jarabak.json';
import system from '../../../json/systems/bjork-jarabak.json';
import * as functions from '../../core/systems/bjorkJarabak';
import {withAnatomy} from './withAnatomy';

export const bjorkJarabak = {
  definition: {...system, ...conclusions},
  reference,
  functions: {...functions, buildPolygon: withAnatomy(functions.buildPolygon)},
};
