/** The colours offered in the college profile. Null is Sopan's own indigo. */
export const BRAND_PRESETS = [
  { name: 'Indigo', color: null },
  { name: 'Blue', color: '#1D4ED8' },
  { name: 'Ocean', color: '#0369A1' },
  { name: 'Teal', color: '#0F766E' },
  { name: 'Green', color: '#15803D' },
  { name: 'Saffron', color: '#C2410C' },
  { name: 'Maroon', color: '#9F1239' },
  { name: 'Plum', color: '#86198F' },
  { name: 'Navy', color: '#1E3A8A' },
  { name: 'Slate', color: '#334155' },
] as const;
