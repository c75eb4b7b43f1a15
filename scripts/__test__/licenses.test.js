import licenses from '../../json/licenses.json';
import {dependencies} from '../../package.json';
import {collectLicenses} from '../licenses/collectLicenses';

it('lists the font, the icons and exactly the runtime dependencies (update with npm run licenses)', () => {
  expect(licenses.map(({name}) => name)).toEqual(['Inter', 'Material Design Icons', ...Object.keys(dependencies)]);
});

it('holds the licenses of the installed packages (update with npm run licenses)', () => {
  expect(licenses).toEqual(collectLicenses());
});
