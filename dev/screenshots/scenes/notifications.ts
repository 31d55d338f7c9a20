import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'bell', login: 'parent' },
  { name: 'list', login: 'parent', route: 'Notifications' },
  { name: 'empty', login: 'newadmin', route: 'Notifications' },
];
