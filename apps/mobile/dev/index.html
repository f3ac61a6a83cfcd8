<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Linden</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Developer panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
