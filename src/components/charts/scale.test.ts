import { createScale } from './scale';

it('spans negative and positive values in round steps through zero', () => {
  expect(createScale([-15000, 0, 146000]).ticks).toEqual([-50000, 0, 50000, 100000, 150000]);
});

it('has a height when every value is zero', () => {
  expect(createScale([0, 0]).ticks).toEqual([0, 1]);
});

it('has exact ticks for a narrow band of rates', () => {
  expect(createScale([1.081, 1.118]).ticks).toEqual([1.08, 1.09, 1.1, 1.11, 1.12]);
});
