import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const loadModule = createRequire(__filename);

/** Prefixes each name with its area, and keeps those that start with a filter, if there is one. */
export function loadScenes(filters: string[]): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => {
      const { scenes }: { scenes: Scene[] } = loadModule(path.join(SCENE_DIRECTORY, fileName));
      const area = path.parse(fileName).name;
      return scenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` }));
    })
    .filter(
      ({ name }) => filters.length === 0 || filters.some((filter) => name.startsWith(filter)),
    );
}
