html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #131617;
}

#root {
  display: flex;
}

/* Android's system font, and no desktop scrollbars or focus rings on fields. */
* {
  font-family: Roboto, sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them gets the values. */
.has-insets [style*='safe-area-inset-top'] {
  padding: 47px 0 28px !important;
}

.date-time-input {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: #262b2e;
  color: #f5f7f6;
  font-size: 20px;
}
