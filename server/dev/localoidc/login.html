<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in with {{.ProviderName}}</title>
    <link rel="icon" href="data:," />
    <style>
      :root { color-scheme: light dark; --muted: light-dark(#5c5980, #b3afd6); --primary: light-dark(#4b3fc4, #c3bcff); --surface: light-dark(#ffffff, #1e1c40); }
      body { max-width: 24rem; margin: 0 auto; padding: 24px 16px; background: light-dark(#f6f4fd, #12112b); color: light-dark(#191738, #f2f0ff); font: 1rem/1.4 system-ui, sans-serif; }
      h1 { margin: 0; font-size: 1.625rem; }
      h2 { margin: 24px 0 0; font-size: 1rem; }
      p, small, label { display: block; color: var(--muted); font-size: 0.875rem; }
      p { margin: 4px 0 16px; }
      label { margin-top: 8px; }
      button, input { box-sizing: border-box; width: 100%; min-height: 48px; font: inherit; }
      input { margin-top: 4px; padding: 0 12px; border: 1px solid var(--muted); border-radius: 12px; background: var(--surface); font-size: 1rem; }
      button { margin-top: 8px; border: 0; border-radius: 24px; background: none; color: var(--primary); font-weight: 600; cursor: pointer; }
      button:active { opacity: 0.7; }
      .account { padding: 12px 20px; background: var(--surface); color: inherit; text-align: start; }
      .account small { font-weight: 400; }
      .primary { margin-top: 16px; background: var(--primary); color: light-dark(#ffffff, #221a6b); }
    </style>
  </head>
  <body>
    <h1>Sign in with {{.ProviderName}}</h1>
    <p>Local test provider. Nothing is sent to {{.ProviderName}}.</p>
    {{range .Logins}}
    <form method="post">
      <input type="hidden" name="name" value="{{.Name}}" />
      <input type="hidden" name="email" value="{{.Email}}" />
      <button class="account">{{.Name}} <small>{{.Email}}</small></button>
    </form>
    {{end}}
    <h2>Another test account</h2>
    <form method="post">
      <label>Email <input type="email" name="email" required /></label>
      <label>Name <input name="name" /></label>
      <button class="primary">Continue</button>
      <button name="cancel" value="true" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
