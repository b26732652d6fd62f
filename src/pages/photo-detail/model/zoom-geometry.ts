export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The image is scaled about its center, which is then moved by `x` and `y` from the viewport's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

/** The largest size with the proportions of `photo` inside `viewport`. An unknown size fills it. */
export function fitSize(photo: Size | undefined, viewport: Size): Size {
  if (!photo?.width || !photo.height) return viewport;
  const scale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height
  );
  return { width: photo.width * scale, height: photo.height * scale };
}

/** How far the image's center can move before its edge enters the viewport. */
export function getMaxOffset(
  scale: number,
  image: Size,
  viewport: Size
): Point {
  'worklet';
  return {
    x: Math.max(0, image.width * scale - viewport.width) / 2,
    y: Math.max(0, image.height * scale - viewport.height) / 2,
  };
}

export function clampOffset(
  { x, y, scale }: ZoomTransform,
  image: Size,
  viewport: Size
): ZoomTransform {
  'worklet';
  const max = getMaxOffset(scale, image, viewport);
  return {
    x: Math.min(max.x, Math.max(-max.x, x)),
    y: Math.min(max.y, Math.max(-max.y, y)),
    scale,
  };
}

/** Changes the scale and keeps the image point under `focalPoint`, in viewport coordinates, in place. */
export function scaleAboutPoint(
  transform: ZoomTransform,
  scale: number,
  focalPoint: Point,
  viewport: Size
): ZoomTransform {
  'worklet';
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  const ratio = scale / transform.scale;
  return {
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
    scale,
  };
}
