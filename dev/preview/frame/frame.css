.framed-preview {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  padding: 16px;
  background: light-dark(#e9e4df, #1d1b1e);
  color: light-dark(#1c1c1e, #f0f0f0);
}

.framed-preview iframe {
  flex: none;
  width: 390px;
  /* The padding and the border take 52px of the window. */
  height: min(844px, 100vh - 52px);
  border: 10px solid #17151a;
  border-radius: 56px;
  background: #17151a;
  box-shadow:
    0 0 0 2px #4a464d,
    0 24px 60px rgb(0 0 0 / 25%);
}

.panel {
  display: grid;
  flex: none;
  gap: 12px;
  width: 300px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  font-size: 13px;
}

.panel h1 {
  margin: 0;
  color: light-dark(#5b2a4a, #e2b5d0);
  font: 20px Manrope-ExtraBold;
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: light-dark(#fff, #28262a);
}

.panel h2 {
  margin: 0 0 2px;
  font: 13px Inter-SemiBold;
}

.panel label,
.panel .button-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.panel :is(select, input, button) {
  box-sizing: border-box;
  min-height: 28px;
  padding: 4px 8px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f0ede8, #38353b);
  color: inherit;
  font: inherit;
}

.panel :is(select, input) {
  width: 140px;
}

.panel button {
  flex: auto;
  background: light-dark(#f3e9ef, #43303c);
  color: light-dark(#5b2a4a, #e2b5d0);
  cursor: pointer;
}

.panel .notifications {
  display: grid;
  gap: 6px;
  max-height: 170px;
  overflow: auto;
}

.panel .notifications button {
  min-height: auto;
  text-align: left;
}

.panel small {
  display: block;
  color: light-dark(#655f63, #b5b3ba);
  font-size: 12px;
}
