import { hasIntersection, type Rectangle } from './clip-ring';

const FIRST_FULL_WIDTH_CODE = 0x2e80;

/** An upper estimate in points, which needs no text layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (let index = 0; index < text.length; index++)
    emCount += text.charCodeAt(index) < FIRST_FULL_WIDTH_CODE ? 0.62 : 1;
  return emCount * fontSize;
}

export function createCenteredBox(
  { x, y }: { x: number; y: number },
  width: number,
  height: number
): Rectangle {
  return {
    minX: x - width / 2,
    minY: y - height / 2,
    maxX: x + width / 2,
    maxY: y + height / 2,
  };
}

/** Keeps, in order, up to `limit` candidates that overlap neither `obstacles` nor each other. */
export function removeCollisions<Candidate extends { box: Rectangle }>(
  candidates: readonly Candidate[],
  obstacles: readonly Rectangle[],
  limit: number
): Candidate[] {
  const occupiedBoxes = [...obstacles];
  const accepted: Candidate[] = [];
  for (const candidate of candidates) {
    if (accepted.length >= limit) break;
    if (occupiedBoxes.some((box) => hasIntersection(box, candidate.box)))
      continue;
    occupiedBoxes.push(candidate.box);
    accepted.push(candidate);
  }
  return accepted;
}
