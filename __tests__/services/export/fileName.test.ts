import { createBaseName } from '@/services/export/fileName';

const range = { from: '2024-03-01', to: '2024-03-31' };

it('keeps letters of any alphabet and drops path characters', () => {
  expect(
    createBaseName('Log', ['../Bäckerei Ørsted: A/S', undefined, 'T-01'], range)
  ).toBe('Log_Bäckerei-Ørsted-A-S_T-01_2024-03-01_to_2024-03-31');
});

it('stays within the file name limit of 255 bytes', () => {
  const name = `${createBaseName('Service-report', ['𠮷'.repeat(200)], range)}.pdf`;
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
