<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Beltline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script defer src="/app.js"></script>
  </head>
  <body>
    <div id="root"><p class="loading" role="status">Loading Beltline…</p></div>
  </body>
</html>
