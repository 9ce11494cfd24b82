import { parseQuantity } from '../quantities';

test.each([
  ['82.45', 82.45, null],
  ['82,45', 82.45, null],
  ['8.245E+01', 82.45, null],
  ['181.0 LBS', 181, 'lb'],
  ['15.5%', 15.5, '%'],
  ['33"', 33, 'in'],
  ['33 1/2 in', 33.5, 'in'],
  ['12st 7lb', 12.5, 'st'],
  ['12 st 7', 12.5, 'st'],
  ['1h 12m', 1.2, 'h'],
  ['1 Std. 12 Min.', 1.2, 'h'],
  ['1:12:00', 1.2, 'h'],
  ['1:12', 1.2, 'h'],
  ['45:30', 45.5, 'min'],
])('parseQuantity reads %s', (text, amount, unit) => {
  expect(parseQuantity(text)).toEqual({ amount: expect.closeTo(amount, 9), unit });
});

test.each([
  'about 80',
  '-82',
  '82.4.5',
  '82 83',
  '82 kg 180 lb',
  '33 1/0',
  '82 furlongs',
  '#DIV/0!',
])('parseQuantity rejects %s', text => {
  expect(parseQuantity(text)).toBeNull();
});
