import { extractCode } from '@/utils/auth/oneTimeCode';

it.each([
  '042917',
  ' 042 917\n',
  '042-917',
  '042–917',
  '04 29 17',
  '０４２９１７',
  'Valid for 10 minutes: 042917.',
  '0429175',
])('extracts the code from %j', input => {
  expect(extractCode(input)).toBe('042917');
});

it('keeps the digits of an incomplete code', () => {
  expect(extractCode('04a2')).toBe('042');
});
