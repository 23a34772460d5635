export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, hero: 48 } as const;

export const corner = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** The signature outline, which thickens along the bottom in place of a shadow. */
export const raisedEdge = { borderWidth: 2, borderBottomWidth: 4 } as const;

export const TAB_RAIL_WIDTH = 104;
