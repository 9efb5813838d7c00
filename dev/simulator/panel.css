.panel {
  flex: 1;
  min-width: 280px;
  max-width: 1000px;
  columns: 300px;
  column-gap: 12px;
  color: #253028;
  font-size: 14px;
}
.panel section {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
  break-inside: avoid;
}
.panel :is(h1, h2) {
  font-size: 15px;
  font-weight: 700;
}
.panel p {
  color: #59655c;
}
.panel :is(select, textarea) {
  min-width: 0;
  padding: 4px;
  border: 1px solid #7b867a;
  border-radius: 6px;
  background: #fff;
}

:is(.panel, .system-layer) label {
  display: flex;
  align-items: center;
  gap: 8px;
}
:is(.panel, .system-layer) button {
  padding: 7px 12px;
  border-radius: 10px;
  background: #e7ebe4;
  color: #253028;
  font-weight: 600;
}
:is(.panel, .system-layer) button:disabled {
  opacity: 0.5;
}
:is(.panel, .system-layer) button.primary {
  background: #2665c6;
  color: #fff;
}
.select {
  justify-content: space-between;
  white-space: nowrap;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons button {
  flex: 1 0 auto;
}

.icons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.panel .icons button {
  padding: 12px 0;
  color: #fff;
}
.icons [aria-pressed='true'] {
  outline: 2px solid #253028;
  outline-offset: 1px;
}
.other-app {
  display: grid;
  min-height: 150px;
  padding: 8px;
  place-content: center;
  place-items: center;
  border-radius: 12px;
  background: #59655c;
  color: #fff;
  text-align: center;
}
