<!doctype html>
<html lang="fa">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/fonts/en-regular.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/en-bold.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/fa-regular.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/fa-bold.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/icons.woff2" as="font" crossorigin />
    <script>
      // The rider's choice of theme, applied before anything is painted.
      try {
        const { theme } = JSON.parse(localStorage['settings/current']).record;
        document.documentElement.dataset.scheme = theme;
      } catch {}
    </script>
    <style>
      @font-face {
        font-family: en-regular;
        src: url(/fonts/en-regular.woff2);
      }
      @font-face {
        font-family: en-bold;
        src: url(/fonts/en-bold.woff2);
      }
      @font-face {
        font-family: fa-regular;
        src: url(/fonts/fa-regular.woff2);
      }
      @font-face {
        font-family: fa-bold;
        src: url(/fonts/fa-bold.woff2);
      }
      @font-face {
        font-family: icons;
        src: url(/fonts/icons.woff2);
      }
      html {
        background: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121214;
        }
      }
      html[data-scheme='light'] {
        background: #ffffff;
        color-scheme: only light;
      }
      html[data-scheme='dark'] {
        background: #121214;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p dir="rtl">این برنامه به جاوااسکریپت نیاز دارد.</p>
      <p lang="en">This app needs JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
