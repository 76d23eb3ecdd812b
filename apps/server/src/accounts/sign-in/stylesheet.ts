import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

function declareColors(colorScheme: 'light' | 'dark', palette: Palette): string {
  const variables = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `color-scheme: ${colorScheme}; ${variables.join(' ')}`;
}

export const STYLESHEET = `
:root { ${declareColors('light', LIGHT_PALETTE)} }
:root[data-theme='dark'] { ${declareColors('dark', DARK_PALETTE)} }
@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) { ${declareColors('dark', DARK_PALETTE)} }
}

* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100dvh;
  padding: 24px 16px 32px;
  background: radial-gradient(90% 306px at 25% 0, var(--glow), transparent) no-repeat, var(--background);
  color: var(--text);
  font: 400 1rem/1.4 'Inter Variable', system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; max-width: 420px; margin-inline: auto; }
@media (min-width: 600px) and (min-height: 700px) { main { margin-top: 12vh; } }

.brand { display: flex; align-items: center; gap: 10px; padding-inline: 4px; font-size: 1.0625rem; font-weight: 600; }
.brand svg { flex: none; border-radius: 23%; }
header { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; padding-inline: 4px; }
header p { color: var(--textSecondary); }
header bdi { color: var(--text); font-weight: 500; }
h1 { font-size: 2rem; font-weight: 600; line-height: 1.35; }
:root[data-script='Latn'] h1 { letter-spacing: -0.025em; line-height: 1.125; }

form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
label { display: grid; padding: 14px 16px 6px; border-radius: 24px; background: var(--surface); }
label:focus-within { outline: 2px solid var(--text); outline-offset: -2px; }
label:has([aria-invalid='true']) { outline: 2px solid var(--danger); outline-offset: -2px; }
label span { color: var(--textSecondary); font-size: 0.875rem; }
input {
  width: 100%; min-height: 44px; padding: 0; border: 0; outline: 0;
  background: none; color: inherit; caret-color: var(--accent); font: inherit; font-size: 1.25rem; font-weight: 500;
}
[dir='rtl'] input { text-align: right; }
input::placeholder { color: var(--textSecondary); font-weight: 400; }
input[name='code'] { font-size: 1.75rem; font-variant-numeric: tabular-nums; letter-spacing: 0.3em; }

.hint { padding-inline: 4px; color: var(--textSecondary); font-size: 0.875rem; }
.hint.error { color: var(--danger); }
.hint.success { color: var(--success); }
.banner { padding: 14px 16px; border-radius: 16px; background: var(--warningFill); color: var(--warning); font-weight: 500; }

button, a {
  display: grid; place-items: center; min-height: 48px; padding: 8px 16px; border: 0; border-radius: 28px;
  background: none; color: var(--text); font: inherit; font-size: 0.9375rem; font-weight: 500;
  text-align: center; text-decoration: none; cursor: pointer; -webkit-tap-highlight-color: transparent;
}
button.primary {
  min-height: 56px; margin-top: 8px;
  background: var(--accent); color: var(--onAccent); font-size: 1.0625rem; font-weight: 600;
}
:is(button, a):focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
:is(button, a):active { transform: scale(0.97); }
[aria-busy='true'] button { opacity: 0.6; cursor: progress; }
.links { display: flex; flex-wrap: wrap; justify-content: center; }
@media (prefers-reduced-motion: no-preference) { button, a { transition: transform 160ms, opacity 160ms; } }
`;
