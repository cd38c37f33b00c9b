import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateMapLayout, calculateScaleBar, projectPoint } from './mapLayout.js';

const OFFICE = { lat: 18.52, lng: 73.85 };
const METRES_PER_DEGREE = 111_195;
const CANVAS = { width: 320, height: 300, padding: 40 };

function buildCheck(northM, fields) {
  return {
    lat: OFFICE.lat + northM / METRES_PER_DEGREE,
    lng: OFFICE.lng,
    accuracyM: 10,
    radiusM: 300,
    referenceLat: OFFICE.lat,
    referenceLng: OFFICE.lng,
    ...fields,
  };
}

function isInsideCanvas({ x, y, radius }) {
  return Math.min(x, y, CANVAS.width - x, CANVAS.height - y) > radius;
}

test('a degree of longitude at latitude 60 is half as long as at the equator', () => {
  const { eastM } = projectPoint({ lat: 60, lng: 10 }, { lat: 60, lng: 10.01 });

  assert.equal(Math.round(eastM), 556);
});

test('a point to the south-west has negative offsets', () => {
  const { eastM, northM } = projectPoint(OFFICE, { lat: 18.51, lng: 73.84 });

  assert.deepEqual([Math.round(eastM), Math.round(northM)], [-1054, -1112]);
});

test('north is at the top', () => {
  const { position, reference } = calculateMapLayout(buildCheck(2000), CANVAS);

  assert.ok(position.y < reference.y);
});

for (const distanceM of [0, 5, 300, 2000, 2_000_000]) {
  test(`both circles fit the canvas at ${distanceM} m`, () => {
    const { position, reference } = calculateMapLayout(buildCheck(distanceM), CANVAS);

    assert.ok([position, reference].every(isInsideCanvas));
  });
}

test('the distance and the allowed radius share one scale', () => {
  const { position, reference } = calculateMapLayout(buildCheck(3000), CANVAS);

  assert.equal(((reference.y - position.y) / reference.radius).toFixed(2), '10.00');
});

test('a close-up separates markers that are 5 m apart', () => {
  const { position, reference } = calculateMapLayout(buildCheck(5), { ...CANVAS, isCloseUp: true });

  assert.equal(Math.round(reference.y - position.y), 110);
});

test('a check with no reference and an accuracyM of 0 is at the centre', () => {
  const check = buildCheck(0, { referenceLat: null, referenceLng: null, accuracyM: 0 });

  const { position, reference } = calculateMapLayout(check, CANVAS);

  assert.deepEqual([position, reference], [{ x: 160, y: 150, radius: 0 }, undefined]);
});

for (const [metresPerPixel, expectedBar] of [
  [0.0625, { distanceM: 5, width: 80 }],
  [1, { distanceM: 100, width: 100 }],
  [4, { distanceM: 200, width: 50 }],
  [8000, { distanceM: 500_000, width: 62.5 }],
]) {
  test(`the scale bar is ${expectedBar.distanceM} m at ${metresPerPixel} m a pixel`, () => {
    assert.deepEqual(calculateScaleBar(metresPerPixel, 100), expectedBar);
  });
}
