body {
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.window-overlay,
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  pointer-events: none;
}

.system-bars {
  color: #fff;
  font: 16px Inter-SemiBold;
  mix-blend-mode: difference;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px 0 36px;
  overflow: hidden;
}

.status-icons {
  font: 18px Ionicons;
  letter-spacing: 5px;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: auto auto 8px;
  border-radius: 3px;
  background: currentColor;
}

.system-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
}

.system-alert {
  width: 270px;
  max-height: 90vh;
  overflow: auto;
  overflow-wrap: anywhere;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  text-align: center;
}

.system-alert h2 {
  margin: 20px 16px 4px;
  font: 17px/22px Inter-SemiBold;
}

.system-alert p {
  max-height: 50vh;
  margin: 0 16px 20px;
  overflow: auto;
  font-size: 13px;
  line-height: 18px;
  white-space: pre-wrap;
}

.system-alert input {
  margin: 12px 0 20px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e3e3e5, #3a3a3c);
  font: 17px Inter-Regular;
}

.system-alert footer {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  padding-top: 1px;
  background: light-dark(#d1d1d4, #48484a);
}

.system-alert button {
  flex: 1 0 auto;
  min-width: 49%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  outline: none;
  background: light-dark(#f2f2f2, #2c2c2e);
  color: light-dark(#0066d6, #4aa3ff);
  font: 17px Inter-Regular;
  cursor: pointer;
}

.system-alert button:is(:hover, :active) {
  background: light-dark(#e3e3e5, #3a3a3c);
}

.system-alert button:last-child {
  font-family: Inter-SemiBold;
}

.system-alert button.destructive {
  color: light-dark(#d70015, #ff6961);
}

.pdf-view {
  flex: 1 1 0;
  align-self: stretch;
  overflow: auto;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

/*
 * A phone keeps the layout of a covered screen. The web navigators set `display: none`, so a list
 * would measure its rows as empty, render all of them and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [hidden] {
  display: flex !important;
  visibility: hidden;
}
