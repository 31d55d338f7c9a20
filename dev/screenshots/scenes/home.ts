import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'admin', login: 'admin', tab: 'Home' },
  { name: 'faculty', login: 'faculty' },
  { name: 'student', login: 'student' },
  { name: 'parent', login: 'parent' },
  { name: 'offline', login: 'student', state: 'offline' },
  { name: 'struggling', login: 'struggling' },
  { name: 'empty', login: 'newadmin' },
];
