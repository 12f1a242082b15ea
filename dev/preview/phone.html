<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
    <title>Takesheet</title>
    <link rel="icon" href="data:,">
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./phone.js"></script>
  </body>
</html>
