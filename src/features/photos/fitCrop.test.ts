import { fitCrop } from './fitCrop';

const aspect = { width: 4, height: 3 };

it('snaps a fractional rectangle to exactly 4:3', () => {
  const crop = { originX: 10.4, originY: 20.6, width: 1001, height: 750 };

  expect(fitCrop(crop, { width: 3024, height: 3024 }, aspect)).toEqual({
    originX: 10,
    originY: 21,
    width: 1000,
    height: 750,
  });
});

it('moves a rectangle that overshoots back inside the photo', () => {
  const crop = { originX: -1, originY: 758, width: 3025, height: 2268 };

  expect(fitCrop(crop, { width: 3024, height: 3024 }, aspect)).toEqual({
    originX: 0,
    originY: 756,
    width: 3024,
    height: 2268,
  });
});
