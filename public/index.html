<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The phones' splash screen, until the app draws its own ground over it. */
      body {
        overflow: hidden;
        background: #f6f6f6 url(/mark.png) center / 200px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #1e1e1e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Progress Photo Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
