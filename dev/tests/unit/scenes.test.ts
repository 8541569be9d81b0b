import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../environment/paths';
import { defineScenes } from '../../screenshots/defineScenes';

jest.mock('@playwright/test', () => ({}));
jest.mock('../../screenshots/defineScenes', () => ({ defineScenes: jest.fn() }));

/** These redirect when opened directly, so their scenes navigate to them in `prepare`. */
const INDIRECT_ROUTES = ['/sign-up', '/timer'];

/** Returns each screen's route, such as `/posts/[postId]`. */
function listRoutes(): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, 'frontend/app'), { recursive: true })
    .map((filePath) => `/${String(filePath)}`)
    .filter((filePath) => /\/[^_+/][^/]*\.tsx$/.test(filePath))
    .map((filePath) => filePath.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

function listScenePathnames(): string[] {
  const directory = path.join(DEV_DIRECTORY, 'screenshots');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.scenes.ts'));
  for (const fileName of fileNames) jest.requireActual(path.join(directory, fileName));
  return jest
    .mocked(defineScenes)
    .mock.calls.flatMap(([, scenes]) => scenes.map((scene) => scene.path.split('?')[0]));
}

/** As in the router, a static route takes precedence over a dynamic one. */
function resolveRoute(pathname: string, routes: string[]): string | undefined {
  if (routes.includes(pathname)) return pathname;
  return routes.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
}

it('has a screenshot scene for every route', () => {
  const routes = listRoutes();
  const coveredRoutes = listScenePathnames().map((pathname) => resolveRoute(pathname, routes));

  const uncoveredRoutes = routes.filter((route) => !coveredRoutes.includes(route));

  expect(uncoveredRoutes.sort()).toEqual(INDIRECT_ROUTES);
});
