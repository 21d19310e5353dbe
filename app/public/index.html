<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#251c5c" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/generated/icon-192.png" />
    <link rel="apple-touch-icon" href="/generated/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #251c5c;
      }
      #root {
        display: flex;
      }
      [tabindex='-1'] {
        outline: none;
      }
      /* Two rings, so that one of them shows on any backdrop. */
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        outline: 3px solid #2e2150;
        outline-offset: 3px;
        box-shadow: 0 0 0 3px #fff !important;
      }
    </style>
  </head>
  <body>
    <noscript>Children Storytelling needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
