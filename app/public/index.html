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
      /* The app replaces this text as it starts, so it is seen only if the app does not. */
      #not-started {
        margin: auto;
        padding: 32px;
        max-width: 320px;
        color: #f0c040;
        font-family: system-ui, sans-serif;
        visibility: hidden;
        animation: appear 0s 8s forwards;
      }
      #not-started a {
        color: inherit;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
      :focus-visible {
        outline: 2px solid #a67c00;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #f0c040">This app encrypts your messages in the browser, which needs JavaScript.</noscript>
    <div id="root">
      <div id="not-started">
        <p>The app has not started yet. <a href="/">Load it again</a>, and update your browser if this goes on.</p>
        <p lang="nb">
          Appen har ikke startet ennå. <a href="/">Last den på nytt</a>, og oppdater nettleseren hvis det fortsetter.
        </p>
      </div>
    </div>
  </body>
</html>
