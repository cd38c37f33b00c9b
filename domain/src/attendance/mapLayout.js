import { calculateDistanceM, toRadians } from './calculateDistanceM.js';

// Limits the zoom when everything is at one point.
const MIN_SPAN_M = 10;
const SCALE_MULTIPLES = [5, 2];

/**
 * Returns `{ eastM, northM }` of `point` from `origin`. The projection is azimuthal equidistant, so
 * the distance and direction from `origin` are true however far `point` is.
 */
export function projectPoint(origin, point) {
  const originLat = toRadians(origin.lat);
  const pointLat = toRadians(point.lat);
  const lngDelta = toRadians(point.lng - origin.lng);
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(pointLat),
    Math.cos(originLat) * Math.sin(pointLat) -
      Math.sin(originLat) * Math.cos(pointLat) * Math.cos(lngDelta),
  );
  const distanceM = calculateDistanceM(origin, point);
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}

/** Returns the accuracy circle of `check`, then the allowed circle if it has a reference. */
function listCircles(check) {
  const origin = { eastM: 0, northM: 0 };
  if (check.referenceLat === null) return [{ ...origin, radiusM: check.accuracyM }];

  const position = projectPoint({ lat: check.referenceLat, lng: check.referenceLng }, check);
  return [
    { ...position, radiusM: check.accuracyM },
    { ...origin, radiusM: check.radiusM },
  ];
}

function measureExtent(circles, axis) {
  const minM = Math.min(...circles.map((circle) => circle[axis] - circle.radiusM));
  const maxM = Math.max(...circles.map((circle) => circle[axis] + circle.radiusM));
  return { centerM: (minM + maxM) / 2, spanM: Math.max(MIN_SPAN_M, maxM - minM) };
}

/**
 * Fits `check` into a canvas with north at the top. Returns `metresPerPixel`, and the `position` and
 * `reference` as `{ x, y, radius }` in pixels; `reference` is undefined if the check has none. With
 * `isCloseUp`, only their centres must fit.
 */
export function calculateMapLayout(check, { width, height, padding, isCloseUp = false }) {
  const circles = listCircles(check);
  const fittedCircles = isCloseUp ? circles.map((circle) => ({ ...circle, radiusM: 0 })) : circles;
  const east = measureExtent(fittedCircles, 'eastM');
  const north = measureExtent(fittedCircles, 'northM');
  const metresPerPixel = Math.max(
    east.spanM / (width - 2 * padding),
    north.spanM / (height - 2 * padding),
  );

  const [position, reference] = circles.map(({ eastM, northM, radiusM }) => ({
    x: width / 2 + (eastM - east.centerM) / metresPerPixel,
    y: height / 2 - (northM - north.centerM) / metresPerPixel,
    // A circle of this radius already covers the canvas.
    radius: Math.min(radiusM / metresPerPixel, width + height),
  }));
  return { metresPerPixel, position, reference };
}

/** Returns `{ distanceM, width }` of the longest 1, 2 or 5 × 10ⁿ metres within `maxWidth` pixels. */
export function calculateScaleBar(metresPerPixel, maxWidth) {
  const maxDistanceM = metresPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiple = SCALE_MULTIPLES.find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  const distanceM = multiple * magnitude;
  return { distanceM, width: distanceM / metresPerPixel };
}
