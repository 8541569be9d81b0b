import libraries from '../../../frontend/assets/licenses.json';
import { collectLicenses } from '../../environment/licenses';

it('credits every dependency of the app; `npx tsx dev/commands/licenses.ts` updates the list', () => {
  expect(libraries).toEqual(collectLicenses());
});
