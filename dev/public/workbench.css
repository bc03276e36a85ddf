.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #26241f;
  color: #f5ecd7;
  color-scheme: dark;
  font: 14px/1.4 system-ui;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #000;
  border-radius: 54px;
}

.workbench aside {
  display: grid;
  gap: 12px;
  width: 290px;
  max-height: 100vh;
  overflow: auto;
}

.workbench h1 {
  margin: 0;
  font:
    26px Georgia,
    serif;
}

.workbench fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 12px;
  border: 1px solid #4a463d;
  border-radius: 12px;
}

.workbench legend {
  color: #d4a843;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.workbench :is(select, button, input:not([type='checkbox'])) {
  min-width: 0;
  padding: 6px;
  font: inherit;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 28px !important;
}
