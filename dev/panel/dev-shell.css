.dev-shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 8vw - 56px, 64px);
  background: var(--fill-strong);
  font:
    13px/18px Inter,
    sans-serif;
  color: var(--foreground);
}

.dev-frame {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: clamp(760px, 100vh - 56px, 844px);
  overflow: hidden;
  border: 11px solid var(--foreground);
  border-radius: 56px;
  background: var(--background) padding-box;
  box-shadow: 0 20px 50px rgb(0 0 0 / 18%);
  /* Shrinks in a short window. tan(atan2(a, b)) is the unitless ratio a / b. */
  scale: min(1, tan(atan2(100vh, 816px)));
}
.dev-frame iframe {
  width: 100%;
  height: 100%;
}

.dev-panel {
  display: grid;
  flex: none;
  gap: 12px;
  width: 470px;
  max-height: 100%;
  padding: 16px 4px;
  overflow-y: auto;
}
.dev-panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.dev-panel header img {
  border-radius: 10px;
}
.dev-panel h1 {
  font-size: 20px;
  font-weight: 700;
  line-height: 26px;
}
.dev-panel h2 {
  display: flex;
  justify-content: space-between;
  font-size: 15px;
  font-weight: 600;
}
.dev-panel :is(p, small) {
  font-size: 12px;
  font-weight: 400;
  line-height: 16px;
  color: var(--foreground-tertiary);
}
.dev-panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--separator);
  border-radius: 16px;
  background: var(--surface);
}
.dev-panel fieldset {
  display: contents;
}
.dev-panel label {
  position: relative;
}
.dev-panel label input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.dev-panel label:has(:focus-visible) {
  outline: 2px solid var(--foreground);
}

.dev-field {
  display: grid;
  grid-template-columns: 100px 1fr;
  align-items: center;
}
.dev-segments {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill-strong);
}
.dev-segments label {
  padding: 5px 0;
  border-radius: 8px;
  color: var(--foreground-tertiary);
  text-align: center;
  white-space: nowrap;
}
.dev-segments label:has(:checked) {
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 12%);
  font-weight: 600;
  color: var(--foreground);
}

.dev-actions {
  display: flex;
  align-items: center;
  gap: 8px;
}
.dev-panel .dev-button {
  flex: 1 0 auto;
  height: 34px;
  padding: 0 8px;
  border: 1px solid var(--separator-strong);
  border-radius: 10px;
  background: var(--surface);
  font-weight: 500;
  line-height: 32px;
  text-align: center;
  white-space: nowrap;
}
.dev-panel .dev-button:hover {
  filter: brightness(0.96);
}
.dev-panel .dev-button:is(:active, :disabled, :has(:disabled)) {
  opacity: 0.5;
}
.dev-panel .dev-primary {
  flex: none;
  padding: 0 12px;
  border-color: transparent;
  background: var(--accent-strong);
  color: var(--surface);
}
.dev-panel .dev-destructive {
  color: var(--danger);
}
