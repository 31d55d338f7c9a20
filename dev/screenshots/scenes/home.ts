import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'admin', login: 'admin' },
  { name: 'faculty', login: 'faculty' },
  { name: 'student', login: 'student' },
  { name: 'parent', login: 'parent' },
  { name: 'offline', login: 'student', state: 'offline' },
];
