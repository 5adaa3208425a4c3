<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
        color-scheme: light;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #2563eb;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this shop.</noscript>
    <div id="root"></div>
  </body>
</html>
