export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  badge: 6,
  control: 10,
  card: 12,
  panel: 16,
  dialog: 20,
  pill: 999,
};

/** The smallest side of anything tappable: technicians wear gloves. */
export const TOUCH_TARGET_SIZE = 48;

export const MAX_FONT_SCALE = 2;

/** Limits text scaling in bars that do not scroll and in cells of a fixed width. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
