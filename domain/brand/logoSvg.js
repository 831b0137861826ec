/** The Dentwright mark: a panel in the shape of a D, with a dent that catches the light. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<rect width="96" height="96" rx="22" fill="#2459E8"/>
<path d="M27 19h20a29 29 0 0 1 0 58H27a4 4 0 0 1-4-4V23a4 4 0 0 1 4-4z" fill="#FFFFFF"/>
<circle cx="48" cy="48" r="15" fill="#2459E8"/>
<path d="M56 48a8 8 0 0 1-8 8" fill="none" stroke="#FFFFFF" stroke-width="4" stroke-linecap="round"/>
</svg>`;
