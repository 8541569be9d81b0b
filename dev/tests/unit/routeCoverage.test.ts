import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../environment/paths';
import { defineScenes } from '../../screenshots/defineScenes';
import { VISITS } from '../routes/visits';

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

function listScenePaths(): string[] {
  const directory = path.join(DEV_DIRECTORY, 'screenshots');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.scenes.ts'));
  for (const fileName of fileNames) jest.requireActual(path.join(directory, fileName));
  return jest
    .mocked(defineScenes)
    .mock.calls.flatMap(([, scenes]) => scenes.map((scene) => scene.path));
}

/** As in the router, a static route takes precedence over a dynamic one. */
function resolveRoute(pathname: string, routes: string[]): string | undefined {
  if (routes.includes(pathname)) return pathname;
  return routes.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
}

function listUncoveredRoutes(paths: string[]): string[] {
  const routes = listRoutes();
  const coveredRoutes = paths.map((url) => resolveRoute(url.split('?')[0]!, routes));
  return routes.filter((route) => !coveredRoutes.includes(route)).sort();
}

it('has a screenshot scene for every route', () => {
  expect(listUncoveredRoutes(listScenePaths())).toEqual(INDIRECT_ROUTES);
});

it('visits every route in the browser audit', () => {
  expect(listUncoveredRoutes(VISITS.map((visit) => visit.path))).toEqual([]);
});
