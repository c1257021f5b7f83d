<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kithline preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #8b8b95;
      }
      /* A desktop window shows the app at the width of a large phone. */
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      /* A phone keeps a covered screen laid out. Without a size, a list would mount every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser would scroll a drawer's container to a focused field that is still sliding in. */
      [role="dialog"] > div {
        overflow: clip !important;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
