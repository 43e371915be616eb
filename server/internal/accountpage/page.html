<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{.Title}} · Lotside</title>
    <link rel="icon" href="/assets/icon.svg" type="image/svg+xml">
    <style>
      :root { color-scheme: light dark; --surface: #ffffff; --text: #111827; --secondary: #4b5563; --outline: #6b7280; }
      @media (prefers-color-scheme: dark) {
        :root { --surface: #1f2937; --text: #f9fafb; --secondary: #d1d5db; --outline: #9ca3af; }
      }
      * { box-sizing: border-box; }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 24px; background: linear-gradient(160deg, #7f1d1d, #111827 60%); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      main { width: 100%; max-width: 420px; padding: 32px 24px; border-radius: 16px; background: var(--surface); text-align: center; }
      img { display: block; margin: 0 auto; }
      h1 { margin: 16px 0 8px; font-size: 1.5rem; line-height: 1.25; }
      p { margin: 0; color: var(--secondary); }
      form { margin-top: 8px; text-align: left; }
      label { display: block; margin: 16px 0 4px; font-size: 0.875rem; font-weight: 600; }
      input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit; }
      input { border: 1px solid var(--outline); background: transparent; color: inherit; }
      button { margin-top: 24px; border: 0; background: #dc2626; color: #ffffff; font-weight: 600; cursor: pointer; }
      button:hover, button:active { background: #b91c1c; }
      .hint { margin-top: 4px; font-size: 0.875rem; }
      .error { margin-top: 16px; padding: 12px; border-radius: 8px; background: #fee2e2; color: #991b1b; }
    </style>
  </head>
  <body>
    <main>
      <img src="/assets/icon.svg" width="64" height="64" alt="Lotside">
      <h1>{{.Title}}</h1>
      <p>{{.Message}}</p>
      {{- if .SubmitLabel}}
      <form method="post">
        {{- if .Error}}
        <p class="error" role="alert">{{.Error}}</p>
        {{- end}}
        <input type="hidden" name="token" value="{{.Token}}">
        {{- if .HasNameField}}
        <label for="display-name">Your name</label>
        <input id="display-name" name="displayName" value="{{.DisplayName}}" autocomplete="name" maxlength="200" required>
        {{- end}}
        {{- if .HasPasswordField}}
        {{- /* A password manager stores the password under this address. */}}
        <input type="email" value="{{.Email}}" autocomplete="username" readonly hidden>
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" aria-describedby="password-hint" required>
        <p class="hint" id="password-hint">At least 8 characters.</p>
        {{- end}}
        <button>{{.SubmitLabel}}</button>
      </form>
      {{- end}}
    </main>
  </body>
</html>
