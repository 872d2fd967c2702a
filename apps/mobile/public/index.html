<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <script>
      // A browser may keep a page that was left, for Back, and its open database would shut out the next page.
      // It lets go of a page that holds a lock which another wants.
      navigator.locks?.request("diary-page", () => new Promise(() => {}));
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        scrollbar-color: #71717a transparent;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: #71717a55;
      }
      @media (prefers-reduced-motion) {
        * {
          transition: none !important;
        }
      }
      /* Text fields are bare, as on a phone: the caret shows the focus. */
      textarea,
      input:not([type]),
      [tabindex="-1"] {
        outline: none;
      }
      input[type="time"] {
        filter: grayscale();
      }
      textarea {
        field-sizing: content;
        /* The default takes the direction from the first letter, whatever the app sets. */
        unicode-bidi: isolate;
      }
      /* Where a field can't grow, it has room for a full sentence. */
      @supports not (field-sizing: content) {
        textarea {
          height: 7lh;
        }
      }
      input[type="range"] {
        appearance: none;
        margin: 0;
        background: none;
      }
      input[type="range"]::-webkit-slider-thumb {
        appearance: none;
        width: 24px;
        height: 24px;
        opacity: 0;
      }
      /* A rule of its own, since a browser drops a rule that has a selector it doesn't know. */
      input[type="range"]::-moz-range-thumb {
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <noscript>One Sentence Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
