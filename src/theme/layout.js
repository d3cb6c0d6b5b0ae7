export const SPACING = { gutter: 20, card: 16, gap: 12 };

export const RADII = { badge: 12, card: 20, input: 24, sheet: 28, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 2px 10px rgba(20, 38, 59, 0.07)';

export const FLOATING_SHADOW = '0 6px 18px rgba(11, 40, 80, 0.28)';

export const ANIMATION_DURATION_MS = 180;
