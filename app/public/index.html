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
      /* It is drawn before any script, with the logo where the sign-in screen has it. The app removes it. */
      #frame {
        position: fixed;
        inset: 0;
        padding: calc(env(safe-area-inset-top) + 68px) 24px 0;
        background: #1a1a1a;
        color: #d4a017;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: center;
      }
      #frame svg {
        display: block;
        margin: auto;
      }
      #frame h1 {
        margin: 8px 0 32px;
        font-size: 1.5rem;
        line-height: 1.25;
      }
      /* It moves in steps, since drawing every frame would take the CPU from the script. */
      #loading {
        width: 160px;
        height: 4px;
        margin: auto;
        border-radius: 2px;
        background: linear-gradient(#d4a017 0 0) 0 / 0 no-repeat #333;
        animation: fill 6s steps(24) forwards;
      }
      @keyframes fill {
        to {
          background-size: 90%;
        }
      }
      #not-started {
        margin: 32px auto;
        max-width: 320px;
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
    <div id="root"></div>
    <div id="frame">
      <svg width="104" height="104" viewBox="0 0 64 64" aria-hidden="true">
        <path
          fill="currentColor"
          fill-rule="evenodd"
          d="M32 5C16.5 5 5 15.7 5 30c0 7 2.8 13.2 7.6 17.7L9.5 58.5l13-4.9c3 .9 6.2 1.4 9.5 1.4 15.5 0 27-10.7 27-25S47.5 5 32 5Zm0 13a7 7 0 0 1 3.6 13L38 42H26l2.4-11A7 7 0 0 1 32 18Z"
        />
      </svg>
      <h1>Encrypted Messaging Email</h1>
      <div id="loading" role="progressbar" aria-label="Loading"></div>
      <noscript><p>This app encrypts your messages in the browser, which needs JavaScript.</p></noscript>
      <div id="not-started">
        <p>The app has not started yet. <a href="/">Load it again</a>, and update your browser if this goes on.</p>
        <p lang="nb">
          Appen har ikke startet ennå. <a href="/">Last den på nytt</a>, og oppdater nettleseren hvis det fortsetter.
        </p>
      </div>
    </div>
  </body>
</html>
