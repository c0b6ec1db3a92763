import colors from "./colors.json";

/** A map pin with a clock face, in a 96-unit square. */
export const logoMarkSvg = `
  <path d="M48 17c-14.4 0-26 11.4-26 25.6 0 14.5 14.2 27.7 23.3 36.3a3.9 3.9 0 0 0 5.4 0C59.8 70.3 74 57.1 74 42.6 74 28.4 62.4 17 48 17Z" fill="${colors["accent-soft"]}"/>
  <circle cx="48" cy="43" r="17.5" fill="${colors["accent-strong"]}"/>
  <path d="M48 33v10.5l7.5 4.5" fill="none" stroke="${colors.card}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;

export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"><rect width="96" height="96" rx="28" fill="${colors.accent}"/>${logoMarkSvg}</svg>`;
