/* Removes browser decoration that a phone does not draw. Fields show their own focus state. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
