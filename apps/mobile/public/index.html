<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f1f3f9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14172b" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f1f3f9;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #14172b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turboprop Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
