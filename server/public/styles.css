/* The colours and radii match the app's theme in src/theme. */
:root {
  --background: #131617;
  --surface: #1c2022;
  --surface-variant: #262b2e;
  --border: #ffffff12;
  --text-primary: #f5f7f6;
  --text-secondary: #c2c9cc;
  --text-tertiary: #98a1a6;
  --primary: #8fd6a0;
  --on-primary: #0f1f15;
  --weight: #86aed1;
  --achievement: #f5c04e;
  --error: #f27f7a;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: 0 16px;
  background: radial-gradient(520px 300px at 50% 0, #8fd6a021, transparent) no-repeat
    var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.5 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main {
  width: 100%;
  max-width: 36rem;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 20px 0;
  color: var(--text-primary);
  font-size: 1.25rem;
  font-weight: 700;
}
main,
.invite,
.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
main {
  flex: 1;
}
footer {
  display: flex;
  flex-wrap: wrap;
  padding: 16px 0;
}
footer a {
  padding: 12px;
  color: var(--text-tertiary);
  font-size: 0.875rem;
  text-decoration: none;
}
h1,
h2,
strong {
  color: var(--text-primary);
}
h1 {
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
main > h1 {
  margin-top: 16px;
}
h2 {
  font-size: 1.0625rem;
  line-height: 1.3;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.lead {
  margin-bottom: 12px;
  font-size: 1.0625rem;
}
.label {
  color: var(--text-tertiary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.09em;
  text-transform: uppercase;
}
.card {
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  font-size: 0.9375rem;
}
.invite {
  gap: 14px;
  margin: auto 0;
  text-align: center;
}
.hero,
.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  padding: 28px 20px;
  text-align: center;
  text-wrap: balance;
}
.hero {
  border: 1px solid #f5c04e33;
  border-radius: 24px;
  background: radial-gradient(120% 110% at 0 0, #f5c04e30, transparent 70%) var(--surface);
}
.hero .label {
  color: var(--achievement);
}
.notice {
  margin: auto 0;
  padding-bottom: 72px;
}
.icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 22px;
  background: color-mix(in srgb, currentColor 15%, transparent);
  color: var(--weight);
}
.icon svg {
  width: 36px;
  height: 36px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-trophy {
  color: var(--achievement);
}
.icon-check {
  color: var(--primary);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 8px 0 0;
  list-style: none;
}
.chips li {
  padding: 5px 14px;
  border-radius: 999px;
  background: #ffffff14;
  font-size: 0.875rem;
  font-weight: 600;
}
.invite-code,
input {
  padding: 13px 14px;
  border-radius: 12px;
  background: var(--surface-variant);
  font: inherit;
}
.invite-code {
  border: 1px dashed #8fd6a059;
  background: #8fd6a014;
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.18em;
  user-select: all;
}
label {
  margin-top: 6px;
}
input {
  margin-bottom: 4px;
  border: 1px solid #ffffff59;
  color: var(--text-primary);
  font-size: 1.0625rem;
}
input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
input:focus-visible {
  outline-offset: -1px;
}
.error {
  color: var(--error);
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 12px;
  border: 0;
  border-radius: 999px;
  background: var(--surface-variant);
  color: var(--text-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.75;
}
.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button-destructive {
  background: var(--error);
  color: var(--background);
}
.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 10px;
  margin-top: 4px;
}
