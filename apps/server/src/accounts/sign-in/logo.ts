import { html } from './html';

/** The app's icon, as dev/render-icons.ts draws it. */
export const LOGO = html`<svg width="36" height="36" viewBox="0 0 100 100" aria-hidden="true">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#F8571F" />
      <stop offset="0.45" stop-color="#FF7A3D" />
      <stop offset="0.9" stop-color="#FFC07A" />
    </linearGradient>
    <g id="sail">
      <rect x="-1.3" y="-12" width="2.6" height="12" />
      <rect x="-4.5" y="-18" width="9" height="9" rx="2.2" />
      <rect x="-7" y="-33.5" width="14" height="14" rx="3.4" />
    </g>
  </defs>
  <rect width="100" height="100" fill="url(#sky)" />
  <path d="M-25 100 17 69l22 17 15-7 16 8 16-12 39 25v25H-25z" fill="#7A2836" />
  <path d="M-25 103C0 92 18 84 42 90s44 3 83-10v45H-25z" fill="#35142A" />
  <path d="M44 42a6 6 0 0 1 12 0L62 100H38z" fill="#35142A" />
  <g transform="translate(50 42) rotate(45)" fill="#FFF6E6">
    <circle r="3.8" />
    <use href="#sail" />
    <use href="#sail" transform="rotate(90)" />
    <use href="#sail" transform="rotate(180)" />
    <use href="#sail" transform="rotate(270)" />
  </g>
</svg>`;
