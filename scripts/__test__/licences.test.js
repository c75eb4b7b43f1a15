import licences from '../../json/licences.json';
import {dependencies} from '../../package.json';
import {collectLicences} from '../licences/collectLicences';

it('lists the font, the icons and exactly the runtime dependencies (update with npm run licences)', () => {
  expect(licences.map(({name}) => name)).toEqual(['Inter', 'Material Design Icons', ...Object.keys(dependencies)]);
});

it('holds the licences of the installed packages (update with npm run licences)', () => {
  expect(licences).toEqual(collectLicences());
});
