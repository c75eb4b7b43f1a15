import {createFakeDevice} from '../../../dev/createFakeDevice';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedScenario} from '../../../dev/seedScenario';
import {LANDMARKS} from '../../catalog/landmarks';

const GIVEN_NAMES = ['Zoë', 'Amir', 'Мария', 'José', 'Ingrid', 'Chinedu', 'Léa', 'Tomás'];

/**
 * Returns `{device, patientIds}` for an unlocked device with `patientCount` patients, each with a report and every
 * landmark placed. One patient is seeded through the thunks, and the others are copies of its records and files.
 */
export async function createPopulatedDevice(patientCount) {
  const device = createFakeDevice();
  const points = Object.fromEntries(LANDMARKS.map(({code}, index) => [code, {x: index * Math.PI, y: index * Math.E}]));
  const {original} = await seedScenario(createFakeServices({device}), {
    patients: [{id: 'original', label: 'LABEL', birthDate: '2010-05-17', takenAt: '2022-11-17'}],
    tracings: [{patientId: 'original', systemId: 'steiner', points}],
    reports: [{patientId: 'original', systemId: 'steiner'}],
  });
  const patientIds = Array.from({length: patientCount}, (_, index) => `patient-${index}`);

  async function copyEntries(table, copyValue) {
    const keys = table.getKeys().filter((key) => key.includes(original));
    const copies = patientIds.flatMap((id, index) =>
      keys.map((key) => [key.replace(original, id), copyValue(table.get(key), id, index)]),
    );
    await table.setMany(copies);
    await table.deleteMany(keys);
  }

  await copyEntries(device.documents, (bytes) => bytes);
  await copyEntries(device.records, (text, id, index) =>
    text.replaceAll(original, id).replace('LABEL', `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${index}`),
  );
  return {device, patientIds};
}
