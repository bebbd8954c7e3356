<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wardline development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls/controls.css" />
  </head>
  <body>
    <script type="module" src="./controls/main.tsx"></script>
  </body>
</html>
