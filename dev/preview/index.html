<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Worthdial preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 20px;
        background: #e8ecf3;
        color: #111827;
        font:
          13px/1.5 Poppins-Regular,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 60px);
        border: 10px solid #111827;
        border-radius: 40px;
        background: #fff;
      }
      aside {
        display: grid;
        gap: 12px;
        width: 320px;
      }
      section {
        padding: 12px 16px;
        border-radius: 12px;
        background: #fff;
      }
      h2 {
        margin: 0 0 4px;
        font:
          15px Poppins-SemiBold,
          sans-serif;
      }
      p,
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
        margin: 6px 0;
      }
      code {
        user-select: all;
      }
    </style>
  </head>
  <body>
    <iframe title="Worthdial" src="./phone.html" allow="clipboard-read; clipboard-write"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="./controls.tsx"></script>
  </body>
</html>
