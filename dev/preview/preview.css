html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
  background: #0b1511;
}

/* A phone has no page zoom, no scroll bars that take space and no focus ring on fields. */
* {
  touch-action: pan-x pan-y;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* In Yoga, text and fields can shrink below the width of their content. */
:where(input, [dir]) {
  min-width: 0;
}

/* An icon is text, which Yoga shrinks only when it has a flexShrink. */
[style*='MaterialDesignIcons'] {
  flex-shrink: 0;
}

/* React Navigation scrolls the page instead of a screen that is exactly as wide as the body. */
body {
  margin-left: -1px;
  padding-left: 1px;
}

/* Chromium would round each glyph's width to a pixel, which cards do not measure. */
[data-testid='card-text'] {
  text-rendering: geometricPrecision;
}

/* In a desktop window, the document is the size of a phone. */
@media (min-width: 600px) {
  html {
    width: 390px;
    height: min(844px, 100vh);
    margin: max(0px, 50vh - 422px) auto 0;
    background: #d9dbca;
  }

  body {
    /* Paint containment also confines modals, which have a fixed position. */
    contain: paint;
    /* On a touch screen, React Navigation sets the window's height here. */
    height: 100% !important;
    border-radius: 24px;
  }
}
