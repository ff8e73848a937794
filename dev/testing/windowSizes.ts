export const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
export const DESKTOP_WINDOW = { width: 1440, height: 900, scale: 1, fontScale: 1 };
