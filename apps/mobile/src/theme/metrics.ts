export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radii = { field: 16, thumbnail: 18, card: 24, panel: 32, pill: 999 };
export const durationsMs = { press: 100, fade: 150, weekChange: 220, sheet: 280, progress: 600 };

export const MIN_TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 56;
