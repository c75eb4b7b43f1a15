// Writes json/licenses.json, which the About page shows. Run it after changing a runtime dependency.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {collectLicenses} from './licenses/collectLicenses';

writeFileSync(path.resolve(__dirname, '../json/licenses.json'), `${JSON.stringify(collectLicenses(), null, 2)}\n`);
