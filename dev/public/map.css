.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.preview-map > .maplibregl-map {
  position: relative;
  height: 100%;
  overflow: hidden;
}

.preview-map :is(canvas, .maplibregl-marker) {
  position: absolute;
  top: 0;
  left: 0;
  touch-action: none;
}

.preview-map .maplibregl-marker {
  cursor: pointer;
}

.preview-map small {
  position: absolute;
  left: 18px;
  z-index: 20;
  padding: 1px 5px;
  border-radius: 4px;
  background: #faf7f1;
  color: #635c52;
  font: 9px system-ui;
}
