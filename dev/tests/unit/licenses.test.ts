import libraries from '../../../frontend/assets/licenses.json';
import { collectLicenses } from '../../environment/licenses';

it('credits every dependency of the app; `npm run licenses` updates the list', () => {
  expect(libraries).toEqual(collectLicenses());
});
