import { formatPhone } from './formatPhone';

it.each([
  ['+84 912 345 678', '0912 345 678'],
  ['0912.345.678', '0912 345 678'],
  ['(+84) 912 345 678', '0912 345 678'],
  ['84912345678', '0912 345 678'],
  ['0849123456', '0849 123 456'],
  ['+1 202 555 0123', '+12025550123'],
])('shows %s as %s, whether pasted or typed', (input, expected) => {
  const typed = [...input].reduce((text, character) => formatPhone(text + character), '');

  expect([formatPhone(input), typed]).toEqual([expected, expected]);
});
