<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1A1A1A" />
    <title>Encrypted Messaging Email</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1a1a1a;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #a67c00;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #f0c040">This app encrypts your messages in the browser, which needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
