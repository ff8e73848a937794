html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Dark and white, so that it shows on both grounds. It is inset because lists and cards clip what is outside them. */
:is(button, [tabindex='0']):not(input, textarea):focus-visible {
  outline: 2px solid #0e172b;
  outline-offset: -1px;
  box-shadow: inset 0 0 0 3px #fff;
}
