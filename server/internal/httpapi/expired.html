<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jump Wake</title>
    <style>
      body {
        max-width: 22rem;
        margin: 25vh auto 0;
        padding: 0 24px;
        background: #f6f4fd;
        color: #191738;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      h1 {
        font-size: 1.5rem;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #12112b;
          color: #f2f0ff;
        }
      }
    </style>
  </head>
  <body>
    <h1>This sign-in has expired</h1>
    <p>Close this window and try again in Jump&nbsp;Wake.</p>
  </body>
</html>
