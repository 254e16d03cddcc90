.submit-bar {
  display: grid;
  gap: 12px;
}

.spinner {
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
