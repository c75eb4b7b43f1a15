// Writes json/licences.json, which the About page shows. Run it after changing a runtime dependency.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {collectLicences} from './licences/collectLicences';

writeFileSync(path.resolve(__dirname, '../json/licences.json'), `${JSON.stringify(collectLicences(), null, 2)}\n`);
