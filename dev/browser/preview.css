/* A phone draws no focus ring around a text field and selects no text during a swipe. */
.dev-phone {
  display: flex;
  flex: 1;
  overflow: clip;
  user-select: none;
}
.dev-phone :is(input, textarea) {
  outline: none;
}
/* A phone grows a multiline field with its text. */
.dev-phone textarea {
  field-sizing: content;
}
.dev-phone * {
  scrollbar-width: none;
}

.dev-desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dce3eb;
}
.dev-desktop .dev-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border-radius: 28px;
  box-shadow: 0 12px 48px rgb(16 19 23 / 22%);
}

.dev-panel {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
  color: #14181d;
  font:
    13px system-ui,
    sans-serif;
}
.dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 16px 0;
  padding: 6px 0 0;
  border: 0;
}
.dev-panel legend {
  padding: 0;
  font-weight: 700;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
.dev-panel :is(button, select) {
  padding: 5px 10px;
  border: 1px solid #c3ccd6;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/*
 * The web stack hides a covered screen with `display: none`. FlashList then measures every row as
 * 0 high and mounts them all. A phone keeps the layout of a covered screen, and so does this.
 */
.dev-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Gesture Handler turns off touch scrolling on its views. A phone scrolls a list of swipeable rows. */
.dev-phone [style*='touch-action: none']:has([role='checkbox']) {
  touch-action: pan-y !important;
}
