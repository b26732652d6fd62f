.system-dialog {
  --tint: #0066d6;
  --hairline: 1px solid #d8d8dc;
  padding: 0;
  font:
    16px/21px Inter,
    sans-serif;
  color: black;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 30%);
}
.system-dialog form {
  display: flex;
  flex-direction: column;
  max-height: 100%;
  outline: none;
}
.system-dialog h2 {
  font-weight: 600;
}
.system-dialog button {
  min-height: 44px;
  color: var(--tint);
  outline-offset: -3px;
}
.system-dialog button:active {
  opacity: 0.5;
}

.system-alert {
  width: 270px;
  border-radius: 14px;
  background: #f2f2f2;
  text-align: center;
}
.system-alert h2 {
  margin: 20px 16px 4px;
}
.system-alert p {
  margin: 0 16px 18px;
  font-size: 13px;
  line-height: 17px;
}
.system-alert img {
  width: 140px;
  height: 140px;
  margin: 0 auto 18px;
  border-radius: 8px;
  object-fit: cover;
}
.system-alert button {
  flex: 1;
  border-top: var(--hairline);
}
.system-alert button[value='delete'] {
  color: #d70015;
}
.system-button-row {
  display: flex;
}
.system-button-row button + button {
  border-left: var(--hairline);
  font-weight: 600;
}

.system-screen {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding-top: var(--inset-top, 0);
  background: #f2f2f7;
}
.system-screen h3 {
  margin: 20px 32px 8px;
  font-size: 13px;
  color: #66666b;
}
.system-navigation-bar {
  display: grid;
  flex: none;
  grid-template-columns: 1fr auto 1fr;
  place-items: center start;
  height: 52px;
  padding: 0 16px;
}
.system-navigation-bar h2 {
  grid-column: 2;
}
.system-navigation-bar h2 + button {
  justify-self: end;
  font-weight: 600;
}
.system-list {
  display: grid;
  margin: 0 16px 28px;
  padding-left: 16px;
  border-radius: 10px;
  background: white;
}
.system-list > * {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 46px;
  padding-right: 16px;
}
.system-list label + label {
  border-top: var(--hairline);
}
.system-screen input {
  width: 20px;
  height: 20px;
  accent-color: var(--tint);
}
.system-photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  overflow-y: auto;
}
.system-photo-grid label {
  position: relative;
}
.system-photo-grid img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.system-photo-grid input {
  position: absolute;
  right: 6px;
  bottom: 6px;
}
