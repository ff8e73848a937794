<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1f3a89" />
    <link rel="icon" type="image/svg+xml" href="../assets/app-icon.svg" />
    <link rel="apple-touch-icon" href="../assets/apple-touch-icon.png" />
    <title>Ledgerspan</title>
  </head>
  <body>
    <noscript>Ledgerspan needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
