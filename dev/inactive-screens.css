/*
 * React Navigation hides an inactive stack screen or tab with `display: none`, so its lists would
 * measure zero and lose their scroll offset. As on a phone, it keeps its layout and is not painted.
 */
[style*='display: none']:is([aria-hidden='true'], [style*='z-index: -1']) {
  display: flex !important;
  content-visibility: hidden;
}
