import fc from 'fast-check';

import { getRestingZoom, getZoomBounds, INITIAL_ZOOM, panByOffset, zoomAboutPoint } from './zoom';

const SQUARE_BOUNDS = getZoomBounds({ width: 1000, height: 1000 }, { width: 400, height: 400 });
const WIDE_BOUNDS = getZoomBounds({ width: 1000, height: 250 }, { width: 400, height: 700 });
const CENTRE = { x: 200, y: 200 };

describe('getZoomBounds', () => {
  it.each([
    [
      { width: 1000, height: 250 },
      { width: 400, height: 100 },
    ],
    [
      { width: 250, height: 1000 },
      { width: 175, height: 700 },
    ],
    [
      { width: 40, height: 40 },
      { width: 400, height: 400 },
    ],
  ])('fits an image of %j as %j', (imageSize, expectedSize) => {
    expect(getZoomBounds(imageSize, { width: 400, height: 700 }).fittedSize).toEqual(expectedSize);
  });
});

describe('zoomAboutPoint', () => {
  it.each([
    [0.2, 1],
    [2.5, 2.5],
    [4, 4],
    [9, 4],
  ])('converts a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(zoomAboutPoint(INITIAL_ZOOM, factor, CENTRE, SQUARE_BOUNDS).scale).toBe(expectedScale);
  });

  it('does not move an image that is already at the maximum scale', () => {
    const zoom = { scale: 4, x: 30, y: -50 };

    expect(zoomAboutPoint(zoom, 1.5, { x: 10, y: 10 }, SQUARE_BOUNDS)).toEqual(zoom);
  });

  it('keeps the same part of the image under the focal point', () => {
    const coordinate = fc.integer({ min: 0, max: 400 });
    const factors = fc.array(fc.double({ min: 1, max: 2, noNaN: true }));

    fc.assert(
      fc.property(coordinate, coordinate, factors, (x, y, pinchFactors) => {
        const zoom = pinchFactors.reduce(
          (previousZoom, factor) => zoomAboutPoint(previousZoom, factor, { x, y }, SQUARE_BOUNDS),
          INITIAL_ZOOM,
        );

        expect(CENTRE.x + zoom.x + (x - CENTRE.x) * zoom.scale).toBeCloseTo(x);
        expect(CENTRE.y + zoom.y + (y - CENTRE.y) * zoom.scale).toBeCloseTo(y);
      }),
    );
  });

  it('centres the image when it is zoomed out fully', () => {
    const zoom = { scale: 4, x: 600, y: -600 };

    expect(zoomAboutPoint(zoom, 0.1, { x: 15, y: 20 }, SQUARE_BOUNDS)).toEqual(INITIAL_ZOOM);
  });
});

describe('panByOffset', () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  it.each([
    [120, 120],
    [5000, 200],
    [-5000, -200],
  ])('limits a drag of %d points to %d', (x, expectedX) => {
    expect(panByOffset(zoom, { x, y: 0 }, WIDE_BOUNDS).x).toBe(expectedX);
  });

  it('keeps the image centred on an axis where it fits the viewport', () => {
    expect(panByOffset(zoom, { x: 0, y: 90 }, WIDE_BOUNDS).y).toBe(0);
  });
});

describe('getRestingZoom', () => {
  it.each([
    [1.04, 1],
    [1.3, 1.3],
  ])('settles a scale of %d at %d', (scale, expectedScale) => {
    expect(getRestingZoom({ scale, x: 0, y: 0 }).scale).toBe(expectedScale);
  });
});
