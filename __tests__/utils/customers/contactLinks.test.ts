import { createEmailUrl, createPhoneUrl } from '@/utils/customers/contactLinks';

it.each([
  ['0117 496 0000', 'tel:01174960000'],
  ['+44 (0)117 496-0000', 'tel:+441174960000'],
  ['(555) 010.0199', 'tel:5550100199'],
  ['030/123456', 'tel:030123456'],
  ['Office 0117 496 0000 ext. 12', 'tel:01174960000'],
  ['ask at reception', null],
])('converts the phone text %s to %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

it('keeps an e-mail address from adding mailto headers', () => {
  expect(createEmailUrl('a?cc=b@example.com')).toBe(
    'mailto:a%3Fcc%3Db@example.com'
  );
});
