import {getSystem, SYSTEMS} from '../../../catalog/systems';
import {ALL_SECTIONS, composeSampleReport} from '../../support/composeSampleReport';

const composeSteinerReport = (options) => composeSampleReport(getSystem('steiner'), options);
const omitSection = (id) => ({sections: {...ALL_SECTIONS, [id]: false}});

it.each([
  ['GB', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
])('uses the paper of the region %s', (regionCode, pageWidthPt, pageHeightPt) => {
  expect(composeSteinerReport({regionCode})).toMatchObject({pageWidthPt, pageHeightPt});
});

it('names the file after the patient, the system and the date', () => {
  expect(composeSteinerReport().fileName).toBe('Bianca – Steiner report 2027-01-08');
});

it('has the label nowhere when the patient section is left out', () => {
  expect(JSON.stringify(composeSteinerReport(omitSection('patient')))).not.toContain('Bianca');
});

it('writes markup in the label as text', () => {
  const {html} = composeSteinerReport({patientChanges: {label: '</title><img src=x>'}});
  expect(html).not.toContain('<img src=x>');
  expect(html).toContain('&lt;/title&gt;&lt;img src=x&gt;');
});

it.each([
  ['image', 'alt="Image with tracing"'],
  ['table', '82 ± 2°'],
  ['diagram', 'Deviation from the norm'],
  ['conclusions', '<h2>Conclusions'],
  ['vto', 'Visual treatment objective'],
])('prints the %s section only when it is chosen', (id, text) => {
  const reports = [composeSteinerReport(), composeSteinerReport(omitSection(id))];
  expect(reports.map(({html}) => html.replaceAll('\u00a0', ' ').includes(text))).toEqual([true, false]);
});

it('names the distance that the image was calibrated on', () => {
  expect(composeSteinerReport({patientChanges: {calibrationDistanceMm: 12.5}}).html).toMatch(/Calibrated on 12\.5\smm/);
});

it('prints no measured length for an uncalibrated image', () => {
  const {html} = composeSteinerReport({...omitSection('vto'), patientChanges: {mmPerPx: null}});
  expect(html).toContain('uncalibrated');
  expect(html).not.toMatch(/\d\.\d\smm/);
});

it.each(SYSTEMS.map((system) => [system.id, system]))('resolves every text of the %s report', (id, system) => {
  expect(composeSampleReport(system).html).not.toMatch(/undefined|NaN|\[object|\{\{|>(reports|results|vto)\.\w/);
});

it('lists the other findings in the summary, before the table', () => {
  const {html} = composeSteinerReport();
  expect(html.slice(0, html.indexOf('class="row'))).toContain('Growth pattern');
});

describe('a scenario', () => {
  it('names its measurements in full', () => {
    expect(composeSteinerReport({sections: {vto: true}}).html).toContain('Lower incisor to NB');
  });

  it('lists what it cannot simulate in one note', () => {
    const {html} = composeSampleReport(getSystem('posture-growth-class'), {sections: {vto: true}});
    expect(html.match(/Not simulated[^<]*/g)).toEqual([expect.stringContaining('Hyoid triangle')]);
  });

  it('has no caution while the tracing supports its moves', () => {
    expect(composeSteinerReport().html).not.toContain('have been removed');
  });

  it('says that its moves differ when the translation has lost its calibration', () => {
    expect(composeSteinerReport({patientChanges: {mmPerPx: null}}).html).toContain('differ from the saved ones');
  });

  it('is replaced by the reason when the tracing has no points', () => {
    expect(composeSteinerReport({patientChanges: {referencePoints: {}}}).html).toContain('scenario cannot be shown');
  });
});
