export { getAreaOpacity } from './model/area-opacity';
export { fitCameraWithMargin } from './model/camera';
export { createPathBuilder, selectDetail } from './model/path-builder';
export { withMapContainer, type MeasuredMapProps } from './ui/map-container';
export { PIN_CIRCLE, PinIcon } from './ui/pin-icon';
export { svgMapRenderer } from './ui/svg-map-renderer';
export { SvgStaticMap } from './ui/svg-static-map';
export { useViewportListener } from './ui/use-viewport-listener';
