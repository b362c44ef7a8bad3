/* A phone draws no focus ring, and honors a switch's thumbColor in both positions. */
input,
textarea {
  outline: none;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
