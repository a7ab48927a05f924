/* Removes browser decoration that a phone does not draw. Fields show their own focus state. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

::selection {
  background: color-mix(in srgb, var(--color-accent) 30%, transparent);
}

textarea {
  field-sizing: content;
}
