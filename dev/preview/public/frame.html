<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Madang</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #cbd5e1;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 64px);
        border: solid #0f172a;
        border-width: 24px 10px;
        border-radius: 32px;
      }
    </style>
  </head>
  <body>
    <iframe title="Madang" src="/"></iframe>
  </body>
</html>
