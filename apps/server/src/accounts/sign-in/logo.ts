import { html } from './html';

/** The app's icon. */
export const LOGO = html`<svg width="36" height="36" viewBox="0 0 100 100" aria-hidden="true">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#F8571F" />
      <stop offset="0.45" stop-color="#FF7A3D" />
      <stop offset="0.9" stop-color="#FFC07A" />
    </linearGradient>
    <path
      id="sail"
      d="M1.4-3.4V-27.5a2.5 2.5 0 0 1 2.9-2.5A16.5 16.5 0 0 1 18-13.7V-3.4a2 2 0 0 1-2 2H3.4a2 2 0 0 1-2-2z"
    />
  </defs>
  <rect width="100" height="100" fill="url(#sky)" />
  <path d="M-25 100 17 69l22 17 15-7 16 8 16-12 39 25v25H-25z" fill="#7A2836" />
  <path d="M-25 103C0 92 18 84 42 90s44 3 83-10v45H-25z" fill="#35142A" />
  <g transform="translate(50 42) rotate(20)" fill="#FFF6E6">
    <use href="#sail" />
    <use href="#sail" transform="rotate(90)" />
    <use href="#sail" transform="rotate(180)" />
    <use href="#sail" transform="rotate(270)" />
  </g>
</svg>`;
