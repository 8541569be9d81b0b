import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicenses } from '../environment/licenses';
import { ROOT_DIRECTORY } from '../environment/paths';

const outputPath = path.join(ROOT_DIRECTORY, 'frontend/assets/licenses.json');
writeFileSync(outputPath, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
