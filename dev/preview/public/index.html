<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jump Wake</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"></div>

    <div id="settings-hint" role="status" popover>
      <p>
        On a phone this opens the system settings. Here, use
        <b>Permissions and phone</b> in the preview controls.
      </p>
      <button class="panel-button" popovertarget="settings-hint">OK</button>
    </div>

    <template id="desktop-layout">
      <div class="desktop-layout">
        <div class="phone-frame">
          <iframe title="Jump Wake"></iframe>
        </div>
        <div id="panel-container"></div>
      </div>
    </template>

    <script type="module">
      // A wide window loads this page again in a phone-sized iframe, so that the
      // app's window dimensions and modals are those of the phone.
      const wideWindowQuery = matchMedia('(min-width: 800px)');
      wideWindowQuery.addEventListener('change', () => location.reload());
      if (wideWindowQuery.matches) {
        const layout = document.getElementById('desktop-layout').content;
        layout.querySelector('iframe').src = `/index.html${location.search}`;
        document.getElementById('root').append(layout);
      } else {
        const script = document.createElement('script');
        script.src = '/dev/preview/index.bundle?platform=web';
        document.body.append(script);
      }
    </script>
  </body>
</html>
