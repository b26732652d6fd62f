body.has-system-bars {
  --inset-top: 54px;
  --inset-bottom: 34px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is derived from it. */
body.has-system-bars > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  justify-content: space-between;
  padding: 22px 28px 0 52px;
  font:
    600 16px/13px Inter,
    sans-serif;
  color: white;
  /* Dark on light screens, light on dark ones. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
