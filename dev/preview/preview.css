/* Makes the browser draw what a phone draws by itself. */

html {
  color-scheme: dark;
  background: #0e1317;
}

[dir],
input {
  font-family: -apple-system, Inter, Roboto, 'Noto Sans', system-ui, sans-serif !important;
}

/* Yoga lets text shrink below the width of its longest word. */
[dir='auto'] {
  min-width: 0;
}

input {
  outline: none;
}

/* The browser's @expo/ui Switch, at the size and colours of the iOS one. */
[role='switch'] input {
  display: none;
}

[role='switch'] label > div {
  width: 51px;
  height: 31px;
  border-radius: 16px;
  background: #39424a;
}

[role='switch'] label > div > div {
  inset-inline-start: 2px;
  left: auto;
  width: 27px;
  height: 27px;
  border-radius: 14px;
  transform: none;
  margin-inline-start: 0;
  transition: margin 150ms;
  position: relative;
}

[role='switch'][aria-checked='true'] label > div {
  background: #5ad7ea;
}

[role='switch'][aria-checked='true'] label > div > div {
  margin-inline-start: 20px;
}
