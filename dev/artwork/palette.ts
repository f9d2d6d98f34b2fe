export const BACKGROUND = '#0E1317';
export const ACCENT = '#5AD7EA';
export const WARM_LIGHT = '#FFD596';
export const WHITE_LIGHT = '#FFF4DE';
export const LAMP_GLOW = '#FFAE5C';
export const SILHOUETTE = '#0B1420';
