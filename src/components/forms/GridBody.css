/* Skips the layout and paint of a row that is far off screen. Unlike a virtualized row, it can still take the focus. */
.grid-body > div {
  content-visibility: auto;
  contain-intrinsic-size: auto none auto 42px;
}

/* react-native-web makes each view a stacking context, and Chromium goes through all of them on each keystroke. */
.grid-body > div div {
  position: static;
  z-index: auto;
}

/* Typing lays out only the input, instead of all its ancestors. That needs a fixed size, and no flex parent. */
.grid-body div:has(> input:only-child:focus) {
  display: block;
}

.grid-body input:only-child:focus {
  contain: strict;
  display: block;
  width: 100%;
  /* A cell's height inside its border. */
  height: 34px;
}
