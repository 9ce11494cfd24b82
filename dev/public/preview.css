/* Stands in for the phone's system font, so that the preview looks the same on every computer. */
@font-face {
  font-family: 'Preview System';
  font-weight: 100 900;
  src: url('/fonts/inter-latin-opsz-normal.woff2') format('woff2');
}

* {
  font-family: 'Preview System', system-ui, sans-serif !important;
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
  color: #ffffff;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* Phones draw no focus ring; the app's inputs show focus with their own border. */
input,
textarea {
  outline: none;
}

/* On phones, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Phones do not select text during a drag. */
body {
  user-select: none;
}

.loading {
  margin: auto;
  color: #969ba2;
}

.date-field {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #282b31;
  color: #ffffff;
  font-size: 15px;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #0b0c0d;
}

.phone {
  box-sizing: border-box;
  width: 392px;
  height: min(846px, 100vh - 24px);
  padding: 32px 0 20px;
  overflow: hidden;
  border: 1px solid #33373e;
  border-radius: 44px;
  background: #151718;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.controls {
  width: 280px;
  font-size: 13px;
}

.controls h1 {
  font-size: 20px;
}

.controls h2 {
  margin: 20px 0 8px;
  color: #969ba2;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.controls a {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border-radius: 999px;
  background: #282b31;
  color: #bdc3cb;
  text-decoration: none;
}

.controls a:hover,
.controls a[aria-current='true'] {
  background: #8dc28a;
  color: #13201a;
}
