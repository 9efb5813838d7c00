body {
  --width: 390px;
  --full-height: 844px;
  --inset: 24px;
  --height: min(var(--full-height), 100dvh - 2 * var(--inset));
  --radius: 28px;
  font-family: system-ui, sans-serif;
  font-synthesis: none;
}
body:has(.size-small) {
  --width: 320px;
  --full-height: 568px;
}
body:has(.size-tablet) {
  --width: 820px;
  --full-height: 1180px;
}

.simulator {
  display: flex;
  flex: 1;
  align-items: flex-start;
  gap: 32px;
  padding: var(--inset);
  overflow: auto;
  background: #e7ebe4;
}
.phone {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  box-shadow: 0 0 0 8px #1b1f1c;
  color-scheme: light dark;
  background: light-dark(#f8faf6, #121714);
  color: CanvasText;
}

/* A modal is drawn at the end of the page. The transform makes this box its whole screen. */
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  top: var(--inset);
  left: var(--inset);
  transform: translateZ(0);
}
.phone,
body > div:not(#root):has([aria-modal]) {
  width: var(--width);
  height: var(--height);
  border-radius: var(--radius);
  overflow: hidden;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 6px 24px 0;
  font-size: 12px;
  font-weight: 600;
}
.app {
  display: flex;
  flex: 1;
  min-height: 0;
  flex-direction: column;
}

.system-layer {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: #0008;
  color-scheme: light;
}
.system-layer.away {
  background: #39423b;
}
.system-dialog {
  display: grid;
  gap: 8px;
  max-height: 100%;
  padding: 20px;
  overflow: auto;
  border-radius: 20px;
  background: #fff;
  color: #111;
}

.apple-button {
  min-height: 56px;
  border-radius: 16px;
  background: CanvasText;
  color: Canvas;
  font-size: 18px;
  font-weight: 600;
}
.time-picker {
  min-height: 44px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--field);
  color: var(--ink);
}

/* In a window as narrow as a phone, the app fills it and the panel lies below. */
@media (max-width: 700px) {
  body:has(.simulator) {
    --width: 100vw;
    --full-height: 100dvh;
    --inset: 0px;
    --radius: 0;
  }
  .simulator {
    display: block;
  }
  .phone {
    position: relative;
    box-shadow: none;
  }
}
