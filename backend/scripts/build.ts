import { existsSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

const environmentFile = path.join(__dirname, '../.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

bundleFunctions(path.join(__dirname, '../dist'), process.env).then(
  () => console.log('Built the Functions in backend/dist'),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
