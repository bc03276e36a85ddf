<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stadtspur preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/map.css" />
    <link rel="stylesheet" href="/workbench.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a long word breaks instead of widening its text. */
      body [dir='auto'] {
        overflow-wrap: anywhere;
      }
      /* As on a phone, a focused field shows the app's border and no outline. */
      body :is(input, textarea)[dir]:focus {
        outline: none;
      }
      /*
       * A covered screen keeps its size, as on a phone. With display: none, FlashList measures
       * every row as 0 pixels high and mounts hundreds of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
