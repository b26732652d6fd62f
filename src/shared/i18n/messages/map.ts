import { defineMessages } from '../define-messages';

export const map = defineMessages({
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  ja: { zoomIn: '拡大', zoomOut: '縮小' },
});
