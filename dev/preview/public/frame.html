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
        height: min(844px, 100vh - 48px);
        border: 10px solid #0f172a;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <iframe title="Madang" src="/"></iframe>
  </body>
</html>
