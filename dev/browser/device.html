<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wardline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./device/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-bar" aria-hidden="true"></div>
    <script type="module" src="./device/main.tsx"></script>
  </body>
</html>
