import { defineString } from 'firebase-functions/params';

import { requireSetting } from './settings';

test('names a missing setting', () => {
  expect(() => requireSetting(defineString('UNSET_SETTING'))).toThrow('UNSET_SETTING');
});

test('returns the value of a setting', () => {
  process.env.PRESENT_SETTING = 'value';
  expect(requireSetting(defineString('PRESENT_SETTING'))).toBe('value');
});
