/* Leaflet's own sheet points at pictures that Metro can't bundle, and little of it is needed. */
.outline-map {
  --sea: #cfe3ec;
  --land: #f1f1e6;
  --home: #e6f4ea;
  --border: #9fb0a5;
  --county: #bfd6c6;
  --name: #374151;
  --route: #0f3d26;
  --pin: #d97706;
  --halo: #ffffff;

  position: absolute !important;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  background: var(--sea);
  cursor: grab;
  touch-action: none;
  user-select: none;
}

@media (prefers-color-scheme: dark) {
  .outline-map {
    --sea: #08161c;
    --land: #14231b;
    --home: #1a3325;
    --border: #4a6655;
    --county: #2f4d3b;
    --name: #c9dcd0;
    --route: #c4e84a;
    --pin: #f5a524;
    --halo: #11241a;
  }
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-overlay-pane {
  z-index: 1;
}
.leaflet-marker-pane {
  z-index: 2;
}
.leaflet-map-pane {
  z-index: 0;
}

.leaflet-control-zoom {
  position: absolute;
  right: 20px;
  bottom: 76px;
  display: grid;
  gap: 8px;
}

.leaflet-control-zoom a {
  width: 42px;
  border: 1px solid var(--county);
  border-radius: 50%;
  background: var(--halo);
  color: var(--name);
  font: 22px/42px Inter_400Regular;
  text-align: center;
  text-decoration: none;
}

.outline-map .land {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--border);
  stroke-width: 1;
}
.outline-map .county {
  fill: var(--home);
  fill-opacity: 1;
  stroke: var(--county);
  stroke-width: 1;
}
.outline-map .route {
  stroke: var(--route);
  stroke-dasharray: 1 7;
}

.outline-map .town span,
.outline-map .end span {
  position: absolute;
  width: 5px;
  height: 5px;
  border-radius: 50%;
  background: var(--border);
  translate: -50% -50%;
}

.outline-map [data-label]::after {
  content: attr(data-label);
  position: absolute;
  top: -5px;
  left: 12px;
  color: var(--name);
  font: 11px/14px Inter_600SemiBold;
  text-shadow: 0 0 3px var(--halo);
  white-space: nowrap;
}

.outline-map .end span {
  width: 12px;
  height: 12px;
  border: 3px solid var(--halo);
  background: var(--pin);
}
.outline-map .end span::after {
  top: -20px;
  left: 50%;
  color: var(--route);
  font: 12px/14px Inter_700Bold;
  translate: -50%;
}
.outline-map .start span {
  background: var(--route);
}
