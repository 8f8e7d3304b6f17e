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
      @media (prefers-color-scheme: dark) { body { background: #000; } }
    </style>
  </head>
  <body>
    <noscript>Workout Plan needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
