<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc; color: #111827; font: 16px/1.5 Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 12px; overflow: hidden">
      <div style="padding: 16px 24px; background: #dc2626; color: #ffffff; font-size: 20px; font-weight: bold">Lotside</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 8px; font-size: 20px">{{.Subject}}</h1>
        <p style="margin: 0 0 24px">{{.Body}}</p>
        <a href="{{.ActionURL}}" style="display: inline-block; padding: 12px 24px; border-radius: 8px; background: #dc2626; color: #ffffff; font-weight: bold; text-decoration: none">{{.ActionLabel}}</a>
        <p style="margin: 24px 0 0; color: #4b5563; font-size: 14px">{{.Footnote}}</p>
      </div>
    </div>
  </body>
</html>
