<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Returning to Jump Wake</title>
  </head>
  <body onload="document.forms[0].submit()">
    <form method="post" action="{{.Action}}">
      {{range $name, $values := .Fields}}
      <input type="hidden" name="{{$name}}" value="{{index $values 0}}" />
      {{end}}
    </form>
  </body>
</html>
