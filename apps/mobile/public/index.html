<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: #71717a55;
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
    </style>
  </head>
  <body>
    <noscript>One Sentence Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
