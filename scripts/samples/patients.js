import {readDefinitions} from './readDefinitions';

/** The definitions of the sample patients, in the order of their ids. */
export const PATIENTS = Object.values(readDefinitions('patients'));
