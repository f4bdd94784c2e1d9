<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ourfold</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0c1527;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
      dialog {
        border: 0;
        border-radius: 18px;
        padding: 20px;
      }
      dialog * {
        font: 16px system-ui;
        margin: 4px;
        padding: 6px 10px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web&dev=true"></script>
    <!-- The body's optional end tag is omitted: Expo CLI would insert the release entry's script before it. -->
</html>
