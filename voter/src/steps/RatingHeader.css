.progress {
  --gap: 0px;
  --segment-width: calc((100% + var(--gap)) / var(--step-count));
  height: 4px;
  border-radius: 2px;
  background: linear-gradient(
    90deg,
    var(--accent) calc(var(--segment-width) * var(--step-position) - var(--gap) / 2),
    var(--border) 0
  );
}

.progress-segmented {
  --gap: 4px;
  mask-image: repeating-linear-gradient(
    90deg,
    black 0 calc(var(--segment-width) - var(--gap)),
    transparent 0 var(--segment-width)
  );
}

.rating-overview {
  display: flex;
  gap: 12px;
  margin-top: 4px;
}

.rating-title {
  display: grid;
  flex: 1;
  gap: 2px;
}

@media (width < 960px) {
  .step-rating .step-header {
    padding-block: 12px;
  }

  .rating-overview {
    align-items: center;
  }

  .rating-overview .radar {
    width: clamp(84px, 15vh, 128px);
  }

  .rating-title h1 {
    font-size: var(--font-heading);
  }

  .rating-title .long-heading {
    font-size: var(--font-secondary);
  }

  .rating-title .score {
    flex-wrap: wrap;
    font-size: clamp(1.75rem, 4.5vh, 2.25rem);
  }
}

/* On a shorter screen, or at a larger text size, a pinned header would leave no room for the sliders. */
@media (width < 960px) and (height >= 28em) {
  .step-rating .step-header {
    position: sticky;
    z-index: 1;
    top: 0;
  }

  html:has(.step-rating) {
    scroll-padding-top: 14rem;
  }
}

@media (width >= 960px) {
  .rating-overview {
    flex-direction: column;
    gap: 24px;
    margin-top: 12px;
  }

  .rating-title {
    gap: 4px;
  }

  .rating-title .score {
    font-size: 3rem;
  }

  .rating-title .tier-badge {
    font-size: var(--font-heading);
  }
}
