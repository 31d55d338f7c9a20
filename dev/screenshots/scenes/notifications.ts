import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'list', login: 'parent', route: 'Notifications' },
  { name: 'empty', login: 'newadmin', route: 'Notifications' },
  ...buildStateScenes({ name: 'list', login: 'parent', route: 'Notifications' }),
];
