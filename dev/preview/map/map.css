.preview-map.leaflet-container {
  background: #e6ebf0;
  outline: none;
}

.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}

/* Hides the seams between tiles at a fractional zoom, as Leaflet does for image tiles. */
.preview-map canvas.leaflet-tile {
  mix-blend-mode: plus-lighter;
}
