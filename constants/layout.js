export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 8, card: 12, sheet: 20 };

export const TOUCH_TARGET_SIZE = 48;
export const ROW_MIN_HEIGHT = 56;
export const COLUMN_MAX_WIDTH = 820;
export const TABLET_MIN_SIDE = 600;
export const ANIMATION_DURATION_MS = 200;
/** Longer than a double tap, and shorter than the time to read a control and reach it. */
export const TAP_GUARD_DURATION_MS = 400;
