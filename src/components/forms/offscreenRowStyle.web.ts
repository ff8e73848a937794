const ESTIMATED_ROW_HEIGHT = 42;

/** Skips the layout and paint of a row while it is off screen. Unlike a virtualized row, it can still take the focus. */
export const offscreenRowStyle = {
  contentVisibility: 'auto',
  containIntrinsicSize: `auto none auto ${ESTIMATED_ROW_HEIGHT}px`,
};
