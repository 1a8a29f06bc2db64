<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>قبس</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #002b36;
      }
      #root {
        display: flex;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>فعّل جافاسكربت في المتصفح لتشغيل قبس.</noscript>
    <main id="root"></main>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
