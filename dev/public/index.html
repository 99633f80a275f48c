<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Crosscheck preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A horizontal scroll past the edge of a table must not navigate back. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0d1117;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* Phones do not move the scroll offset when content above it changes. */
      * {
        overflow-anchor: none;
      }
      /* Phones keep the layout of a covered screen. Without it, a list renders all its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
