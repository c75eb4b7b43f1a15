import {findPointUses, GLOSSARY_ENTRIES, searchGlossary} from '../../catalog/glossary';

const getIds = (items) => items.map(({id}) => id);

it('has one entry for each code', () => {
  expect(new Set(GLOSSARY_ENTRIES.map(({code}) => code)).size).toBe(GLOSSARY_ENTRIES.length);
});

it('puts an exact code before the names that contain it', () => {
  expect(searchGlossary(' me ')[0].name).toBe('Menton');
});

it('finds a constructed point by part of its name', () => {
  expect(searchGlossary('centre of the RAMUS').map(({code}) => code)).toContain('Xi');
});

it('lists the measurements that need a placed landmark, and no others', () => {
  const measurementIds = getIds(findPointUses('A').measurements);
  expect(measurementIds).toEqual(expect.arrayContaining(['sna', 'anb']));
  expect(measurementIds).not.toContain('snb');
});

it('lists the systems that use a placed landmark', () => {
  expect(getIds(findPointUses('D').systems)).toContain('steiner');
});

it.each(GLOSSARY_ENTRIES.filter(({isConstructed}) => isConstructed).map(({code}) => code))(
  'finds a measurement that uses the constructed point %s',
  (code) => {
    expect(findPointUses(code).measurements).not.toHaveLength(0);
  },
);
