/* On a desktop the app keeps a phone's width. The transform makes sheets and dialogs keep it too. */
@media (min-width: 520px) {
  html {
    background: #1b2420;
  }

  body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
    box-shadow: 0 0 48px rgb(0 0 0 / 45%);
  }
}

/* A multi-line field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
