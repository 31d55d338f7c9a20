import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../directories';
import { loadScenes } from './loadScenes';

const SCREEN_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/src/screens');
const ROUTE_NAME_PATTERN = /^ {2}([A-Z]\w+):/gm;
const TAB_NAME_PATTERN = /(?<=type TabName = [^;]*)'(\w+)'/g;

/** Reads source text, because importing the screens would load React Native. */
function readNames(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, name = '']) => name);
}

function readRouteNames(area: string): string[] {
  const filePath = path.join(SCREEN_DIRECTORY, area, 'routes.ts');
  return existsSync(filePath) ? readNames(filePath, ROUTE_NAME_PATTERN) : [];
}

const scenes = loadScenes([]);
const areasWithRoutes = readdirSync(SCREEN_DIRECTORY).filter(
  (area) => readRouteNames(area).length > 0,
);

test('every route has a scene', () => {
  const routeNames = areasWithRoutes.flatMap(readRouteNames);
  const shownNames = scenes.map(({ finalRoute, route }) => finalRoute ?? route);

  expect(routeNames).toContain('MarksEntry');
  expect(difference(routeNames, shownNames)).toEqual([]);
});

test('every tab has a scene', () => {
  const typesPath = path.join(ROOT_DIRECTORY, 'app/src/navigation/types.ts');
  const tabNames = readNames(typesPath, TAB_NAME_PATTERN);
  const shownNames = scenes.map(({ tab }) => tab);

  expect(tabNames).toContain('You');
  expect(difference(tabNames, shownNames)).toEqual([]);
});

// The account screens read nothing.
test.each(difference(areasWithRoutes, ['account']))('%s has a scene in each state', (area) => {
  const areaScenes = loadScenes([`${area}-`]);

  expect(areaScenes.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['loading', 'error', 'offline']),
  );
  expect(areaScenes.map(({ name }) => name)).toContainEqual(expect.stringContaining('empty'));
});

test('no two scenes have the same file name', () => {
  const names = scenes.map(({ name }) => name);

  expect(uniq(names)).toEqual(names);
});
