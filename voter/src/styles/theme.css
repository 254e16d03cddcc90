:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-muted: #eef2f7;
  --border: #e2e8f0;
  /* Has the 3:1 contrast against --surface that WCAG requires of a control's outline. */
  --control-border: #8593a8;
  --text: #0f172a;
  --text-secondary: #556377;
  --accent: #1d4ed8;
  --accent-surface: #eff6ff;
  --accent-border: #dbeafe;
  --primary-button: #0f172a;
  --primary-button-hover: #1e40af;
  --primary-button-text: #ffffff;
  --danger: #b91c1c;
  --warning-surface: #fffbeb;
  --warning-border: #fde68a;
  --warning-text: #78350f;
  --thumb: #ffffff;
  --thumb-shadow: 0 1px 4px rgb(2 6 23 / 25%);

  --tier-s: #ff8787;
  --tier-a: #ffb366;
  --tier-b: #ffe066;
  --tier-c: #8ce99a;
  --tier-d: #91c4ff;
  --tier-text: #0f172a;

  --font-title: 1.75rem;
  --font-heading: 1.25rem;
  --font-secondary: 0.9375rem;
  --font-caption: 0.8125rem;
  --font-label: 0.6875rem;

  --radius: 12px;
  --field-radius: 10px;
  --target-size: 44px;
  /* Horizontal padding that clears the safe area and centers a column of at most 35rem. */
  --gutter: max(16px, env(safe-area-inset-left), env(safe-area-inset-right), (100% - 35rem) / 2);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #060b18;
    --surface: #111a2e;
    --surface-muted: #1a2540;
    --border: #24314f;
    --control-border: #6b7c99;
    --text: #f1f5f9;
    --text-secondary: #9aa9c0;
    --accent: #7cb2ff;
    --accent-surface: #14244a;
    --accent-border: #1e3a78;
    --primary-button: #2563eb;
    --danger: #fca5a5;
    --warning-surface: #33260a;
    --warning-border: #5c4410;
    --warning-text: #fde68a;
  }
}

@media (width >= 960px) {
  :root {
    --font-title: 2.25rem;
    --font-label: 0.75rem;
  }
}

/* The header surface is the same in both schemes, and overrides the tokens for its content. */
.gradient {
  --background: rgb(255 255 255 / 7%);
  --border: rgb(255 255 255 / 24%);
  --text: #ffffff;
  --text-secondary: #bfd3f7;
  --accent: #7dd3fc;
  background: #0b1f4d linear-gradient(120deg, #020617, #0b1f4d 50%, #1a42b4);
  color: var(--text);
}
