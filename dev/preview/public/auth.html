<!doctype html>
<html lang="en">
  <head>
    <title>Returning to Ourfold</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script>
      opener.postMessage({redirectUrl: location.href}, location.origin);
    </script>
  </body>
</html>
