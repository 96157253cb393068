<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Liftkin</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #151718;
        color-scheme: dark;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }

      /* Inter stands in for the phone's system font, and a phone has no scroll bars. */
      body * {
        font-family: Inter, 'Inter Extended', sans-serif !important;
        scrollbar-width: none;
      }

      /* A frame has no safe area of its own, so give one to the element that measures it. */
      .framed [style*='safe-area-inset-top'] {
        padding: 44px 0 22px !important;
      }

      iframe {
        border: 0;
      }
      select {
        flex: 1 1 auto;
        min-width: 0;
        height: 44px;
        padding: 0 12px;
        border: solid transparent;
        border-width: 0 10px 0 0;
        border-radius: 12px;
        background: #30343b;
        color: #fff;
        font-size: 16px;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
