@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --accent: light-dark(#0b6783, #7cc9e0);
  --surface: light-dark(#fff, #1e262b);
  --fill: light-dark(#eef1f4, #303b42);
  --text: light-dark(#1c2a33, #e8edf0);
  --secondary-text: light-dark(#56646e, #a9b5bd);
  --top-inset: 0px;
  --bottom-inset: 0px;
  color-scheme: light dark;
  font-family: Roboto, system-ui, sans-serif;
}

html,
body,
#root,
.app {
  height: 100%;
  margin: 0;
}

/* React Navigation fixes the body's height in pixels, and stops updating it once its stack unmounts. */
body {
  height: 100% !important;
}

.app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor a browser's focus ring around a text field. */
.app * {
  scrollbar-width: none;
}

.app :is(input, textarea) {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
.app textarea {
  field-sizing: content;
}

:root:has(.system-bars) {
  --top-inset: 47px;
  --bottom-inset: 24px;
}

/* CSS cannot set env(safe-area-inset-*), so the element that measures the insets gets them as padding. */
:root:has(.system-bars) body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

.system-bars {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--top-inset);
  padding: 0 26px;
  color: #fff;
  font-size: 15px;
  font-weight: 500;
  pointer-events: none;
}

.system-bars time {
  flex: 1;
}

.system-bars::after {
  content: '';
  position: fixed;
  bottom: 8px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
  background: #84919a;
}

.home-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: calc(var(--top-inset) + 24px) 12px calc(var(--bottom-inset) + 32px);
  background: linear-gradient(160deg, #24364f, #4d3f66);
}

.home-screen .open-app {
  margin: auto auto 0;
  padding: 14px 28px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}

button.push {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.push strong {
  display: block;
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 4px 12px calc(var(--bottom-inset) + 16px);
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);
  color: var(--text);
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-sheet header,
.calendar-month {
  display: flex;
  align-items: center;
}

.system-sheet h2 {
  flex: 1;
  font-size: 17px;
  font-weight: 500;
  text-align: center;
}

.system-sheet button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.system-sheet :is(header, .calendar-month) button {
  width: 56px;
  font-weight: 500;
}

.picker-input,
.shared-text {
  display: block;
  margin: 4px auto;
  padding: 10px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  white-space: pre-line;
}

.picker-input[type='time'] {
  margin: 32px auto;
  font-size: 36px;
}

.calendar-month strong {
  flex: 1;
  padding-left: 8px;
}

.calendar-days {
  display: grid;
  grid-template: 24px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
}

.calendar-days span {
  color: var(--secondary-text);
  font-size: 13px;
}

.calendar-days button {
  width: 40px;
  min-height: 40px;
  border-radius: 50%;
  color: var(--text);
}

.calendar-days button:disabled {
  opacity: 0.35;
}

.calendar-days button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--surface);
}

.qr-scanner {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  background: radial-gradient(circle, #3a464e, #10171b);
}

.qr-scanner :is(input, button) {
  box-sizing: border-box;
  width: 132px;
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 14px;
}

.pdf-viewer {
  flex: 1 1 0;
  overflow: auto;
  padding: 12px;
}

.pdf-viewer canvas {
  display: block;
  width: 100%;
  margin-bottom: 12px;
}
