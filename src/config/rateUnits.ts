// prettier-ignore
export const RATE_UNITS = [
  'fl_oz_ac', 'pt_ac', 'qt_ac', 'gal_ac', 'oz_ac', 'lb_ac',
  'fl_oz_100gal', 'pt_100gal', 'qt_100gal', 'gal_100gal', 'oz_100gal', 'lb_100gal',
  'ml_ha', 'l_ha', 'g_ha', 'kg_ha',
  'ml_100l', 'l_100l', 'g_100l', 'kg_100l',
  'pct_vv',
] as const;

export type RateUnit = (typeof RATE_UNITS)[number];
