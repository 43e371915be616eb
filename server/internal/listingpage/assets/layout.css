:root {
  --primary: #dc2626;
  --primary-pressed: #b91c1c;
  --accent: #b91c1c;
  --success: #047857;
  --header: #111827;
  --background: #f8fafc;
  --surface: #fff;
  --border: #e5e7eb;
  --outline: #6b7280;
  --text: #111827;
  --secondary-text: #4b5563;
  --gap: clamp(1rem, 2.5vw, 1.5rem);
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #f87171;
    --success: #34d399;
    --header: #030712;
    --background: #111827;
    --surface: #1f2937;
    --border: #374151;
    --outline: #9ca3af;
    --text: #f9fafb;
    --secondary-text: #d1d5db;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

h1 {
  font-size: clamp(1.5rem, 3vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

a {
  color: inherit;
}

img {
  display: block;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 75rem;
  margin-inline: auto;
  padding-inline: var(--gap);
}

main.container {
  flex: 1;
  padding-bottom: 2rem;
}

.site-header {
  --accent: #f87171;
  --surface: transparent;
  --border: #374151;

  border-bottom: 3px solid var(--primary);
  background: var(--header);
  color: #fff;
}

.site-header .container {
  display: flex;
  gap: 1rem;
  align-items: center;
  justify-content: space-between;
  padding-block: 0.75rem;
}

.dealer {
  display: grid;
  line-height: 1.3;
  text-decoration: none;
}

.dealer strong {
  font-size: 1.25rem;
}

.dealer span {
  color: #d1d5db;
  font-size: 0.875rem;
}

.site-footer {
  border-top: 1px solid var(--border);
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem 3rem;
  justify-content: space-between;
  padding-block: 1.5rem;
}

.site-footer address {
  font-style: normal;
}

.button {
  display: inline-flex;
  flex: none;
  gap: 0.4rem;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding-inline: 1.125rem;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:is(:hover, :active) {
  background: var(--border);
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: #fff;
}

.button.primary:is(:hover, :active) {
  background: var(--primary-pressed);
}

.icon {
  width: 1.125rem;
  fill: currentcolor;
}

.panel {
  padding: var(--gap);
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.panel > * + * {
  margin-top: 0.75rem;
}

.notice {
  margin-block: var(--gap);
  padding-block: 3rem;
  text-align: center;
}

.notice .button {
  margin-top: 1.5rem;
}

.badge {
  padding: 0.2rem 0.625rem;
  border-radius: 1rem;
  background: var(--border);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.special {
  background: var(--primary);
  color: #fff;
}

.secondary,
.fine-print {
  color: var(--secondary-text);
}

.fine-print {
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

@media (max-width: 40rem) {
  .wide-only {
    display: none;
  }
}
