<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Takesheet preview</title>
    <link rel="icon" href="data:,">
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./panel/main.jsx"></script>
  </body>
</html>
