body:has(.panel) {
  background: light-dark(#dde3e7, #11171a);
}

.desktop-layout {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 100%;
  padding: 16px;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #05090b;
  border-radius: 48px;
  background: #05090b;
  box-shadow: 0 0 0 1px #56646e;
}

.panel {
  display: flex;
  flex-wrap: wrap;
  max-width: 720px;
  max-height: 100%;
  overflow: auto;
  color: var(--text);
  font-size: 14px;
}

.panel > div {
  flex: 1 1 340px;
  min-width: 0;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin: 6px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--surface);
}

.panel h2 {
  margin: 0 0 2px;
  font-size: 15px;
}

.panel p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.panel .row span {
  overflow-wrap: anywhere;
}

.panel .buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.panel :is(button:not(.push), select, input:not([type='checkbox'])) {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

.panel input:not([type='checkbox']) {
  flex: 1;
  min-width: 0;
}

.panel :is(.buttons, .row) > button:not(.push) {
  color: var(--accent);
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:active {
  opacity: 0.6;
}

.panel a {
  color: var(--accent);
}
