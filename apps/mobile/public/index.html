<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #f4f4f5; }
      #root { display: flex; }
      /* A covered screen keeps its size, as on a phone. Without one, FlashList takes its rows for empty and loses its place. */
      #root [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; content-visibility: hidden; }
      #root[data-covered] { content-visibility: hidden; }
      @media (prefers-color-scheme: dark) { body { background: #000; } }
    </style>
  </head>
  <body>
    <noscript>Workout Plan needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
