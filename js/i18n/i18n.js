import {createInstance} from 'i18next';
import analysis from '../../json/locales/en/analysis.json';
import common from '../../json/locales/en/common.json';
import errors from '../../json/locales/en/errors.json';
import figures from '../../json/locales/en/figures.json';
import findings from '../../json/locales/en/findings.json';
import library from '../../json/locales/en/library.json';
import patients from '../../json/locales/en/patients.json';
import practice from '../../json/locales/en/practice.json';
import reports from '../../json/locales/en/reports.json';
import results from '../../json/locales/en/results.json';
import settings from '../../json/locales/en/settings.json';
import systems from '../../json/locales/en/systems.json';
import tracing from '../../json/locales/en/tracing.json';
import vto from '../../json/locales/en/vto.json';

const translation = {
  analysis,
  common,
  errors,
  figures,
  findings,
  library,
  patients,
  practice,
  reports,
  results,
  settings,
  systems,
  tracing,
  vto,
};

// React and the report builder escape text themselves. skipOnVariables keeps users' text out of the template syntax.
export const i18n = createInstance({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  interpolation: {escapeValue: false, skipOnVariables: true},
});

i18n.init();
