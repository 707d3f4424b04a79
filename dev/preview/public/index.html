<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Madang</title>
    <link rel="icon" href="data:," />
    <script>
      if (window === top && innerWidth > 520)
        location.replace('/preview/frame.html');
    </script>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A phone's system font, in place of react-native-web's Arial fallback. */
      body :is(div, span, input, textarea, button, a, h1, h2) {
        font-family:
          -apple-system, BlinkMacSystemFont, Inter, Roboto, 'Noto Sans CJK KR',
          sans-serif !important;
        letter-spacing: -0.011em;
        word-break: keep-all;
      }
      /* A phone's switch, in place of react-native-web's thin track and teal thumb. */
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100% !important;
        border-radius: 14px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        width: 24px !important;
        height: 24px !important;
        background: white !important;
        margin-left: 2px !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        margin-left: -26px !important;
      }
      button.notification {
        position: fixed;
        inset: 8px 8px auto;
        padding: 16px;
        border: 0;
        border-radius: 16px;
        background: #1e293bf2;
        color: white;
        font: 600 15px system-ui;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- After react-native-web's own styles in the head, so that class names override them. -->
    <link rel="stylesheet" href="/preview/styles.css" />
    <script src="/preview/bundle.js"></script>
  </body>
</html>
