/* The app's colour roles, for the few pages that the server draws. */
:root {
  color-scheme: light dark;
  --page: #f5f5e9;
  --surface: #fff;
  --border: #e5e7eb;
  --text: #111827;
  --text-muted: #4b5563;
  --heading: #0f3d26;
  --primary: #0f3d26;
  --on-primary: #fff;
  --primary-soft: #e6f4ea;
  --danger-fill: #fef2f2;
  --danger-text: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a150c;
    --surface: #11241a;
    --border: #284233;
    --text: #eef4ef;
    --text-muted: #a9bcaf;
    --heading: #e6f4ea;
    --primary: #c4e84a;
    --on-primary: #0b2416;
    --primary-soft: #1c3d2a;
    --danger-fill: #361616;
    --danger-text: #fca5a5;
  }
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 20px;
  background: var(--page);
  color: var(--text-muted);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
h2 {
  color: var(--heading);
  font-weight: 700;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0 24px;
  font-size: 1.25rem;
}

main {
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
}

h1 {
  margin: 0;
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
}

p,
dl,
dd {
  margin: 0;
}

dt {
  margin-top: 16px;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

dd {
  color: var(--text);
  font-weight: 600;
}

/* A ticket's tear line, with a notch at each end. */
hr {
  height: 24px;
  margin: 12px -24px;
  border: 0;
  background:
    radial-gradient(circle at left, var(--page) 12px, transparent 12.5px),
    radial-gradient(circle at right, var(--page) 12px, transparent 12.5px),
    linear-gradient(90deg, var(--border) 50%, transparent 0) center / 12px 2px repeat-x;
}

.pill {
  width: fit-content;
  margin-bottom: 12px;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.pill.urgent {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.operator {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--heading);
}

.button {
  display: block;
  margin-top: 12px;
  padding: 14px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button.main {
  margin-top: 20px;
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.8;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 12px;
}

footer a {
  padding: 12px 10px;
  color: inherit;
  font-size: 0.875rem;
}
