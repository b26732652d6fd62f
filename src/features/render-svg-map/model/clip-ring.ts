/** Alternating x and y. Not closed. */
export type FlatRing = ArrayLike<number>;

export interface Rectangle {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function hasIntersection(first: Rectangle, second: Rectangle): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Keeps the part where `sign` × (coordinate − `limit`) >= 0. `axis` is 0 for x and 1 for y. */
function clipToHalfPlane(
  ring: FlatRing,
  axis: 0 | 1,
  limit: number,
  sign: 1 | -1
): number[] {
  const clipped: number[] = [];
  const { length } = ring;
  let previous = length - 2;
  let previousDistance = sign * (ring[previous + axis] - limit);
  for (let index = 0; index < length; index += 2) {
    const distance = sign * (ring[index + axis] - limit);
    if (distance < 0 !== previousDistance < 0) {
      const fraction = previousDistance / (previousDistance - distance);
      clipped.push(
        ring[previous] + fraction * (ring[index] - ring[previous]),
        ring[previous + 1] + fraction * (ring[index + 1] - ring[previous + 1])
      );
    }
    if (distance >= 0) clipped.push(ring[index], ring[index + 1]);
    previous = index;
    previousDistance = distance;
  }
  return clipped;
}

/** Sutherland–Hodgman clipping. The result is empty when `ring` lies outside `rectangle`. */
export function clipRing(ring: FlatRing, rectangle: Rectangle): number[] {
  let clipped = clipToHalfPlane(ring, 0, rectangle.minX, 1);
  clipped = clipToHalfPlane(clipped, 0, rectangle.maxX, -1);
  clipped = clipToHalfPlane(clipped, 1, rectangle.minY, 1);
  return clipToHalfPlane(clipped, 1, rectangle.maxY, -1);
}
