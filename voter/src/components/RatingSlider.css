.slider {
  --thumb-size: 28px;
  --thumb-radius: calc(var(--thumb-size) / 2);
  position: relative;
  height: var(--target-size);
  padding-inline: calc(16px + var(--thumb-radius));
  isolation: isolate;
  cursor: pointer;
  touch-action: pan-y pinch-zoom;
  user-select: none;
}

.slider input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  pointer-events: none;
}

/* Spans the range of the thumb's center. The visible bar extends one thumb radius beyond each end. */
.slider-track {
  position: relative;
  top: 14px;
  height: 6px;
}

.slider-track::before,
.slider-track::after {
  content: '';
  position: absolute;
  inset: 0 calc(-1 * var(--thumb-radius));
  /* A border, unlike a background, stays visible in forced-colors mode. */
  border: 3px solid var(--border);
  border-radius: 3px;
}

.slider-track::after {
  right: calc(100% - var(--position));
  border-color: var(--accent);
}

.slider-thumb {
  position: absolute;
  z-index: 1;
  top: 50%;
  left: var(--position);
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 2px solid var(--accent);
  border-radius: 50%;
  background: var(--thumb);
  box-shadow: var(--thumb-shadow);
  translate: -50% -50%;
}

.slider-unrated .slider-track::after {
  content: none;
}

.slider-unrated .slider-thumb {
  border: 1.5px dashed var(--control-border);
  background: var(--surface);
  box-shadow: none;
}

.slider input:focus-visible + .slider-track .slider-thumb {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.slider:active .slider-thumb {
  scale: 1.12;
}

@media (prefers-reduced-motion: no-preference) {
  .slider-thumb {
    transition: scale 120ms ease-out;
  }
}
