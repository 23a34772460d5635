export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PORTRAIT_TABLET_VIEWPORT = { width: 744, height: 1133 };
export const LANDSCAPE_TABLET_VIEWPORT = { width: 1180, height: 820 };
