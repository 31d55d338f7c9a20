import type { Scene } from './scene';

const STATES = ['loading', 'error', 'offline'] as const;

/** Returns `scene` in each connection state, named `<name>-<state>`. */
export function buildStateScenes(scene: Scene): Scene[] {
  return STATES.map((state) => ({ ...scene, name: `${scene.name}-${state}`, state }));
}
