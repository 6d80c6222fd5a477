export const SCREEN_PADDING = 16;
export const CARD_PADDING = 14;
export const GAP = 12;

export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 12;
export const SHEET_RADIUS = 24;
export const PILL_RADIUS = 999;

export const TOUCH_TARGET_SIZE = 44;
export const INPUT_HEIGHT = 48;
export const BUTTON_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 54;

/** Caps the content column in landscape. */
export const MAX_CONTENT_WIDTH = 640;

/** Caps text scaling in bars that do not scroll, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** How far beyond the screen a list of complex rows is drawn. Each extra row delays its paint. */
export const SHORT_DRAW_DISTANCE = 100;
