<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forepeak preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 40px;
        margin: 16px;
        background: light-dark(#dfe4ea, #22262b);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 44px);
        border: 6px solid #101418;
        border-radius: 24px;
      }
      aside {
        width: 230px;
      }
      h2 {
        margin: 24px 0 6px;
        font-size: 13px;
        text-transform: uppercase;
      }
      label {
        display: flex;
        gap: 6px;
        padding: 4px 0;
      }
      button {
        margin-top: 8px;
        padding: 6px 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Forepeak" src="/preview" allow="clipboard-read; clipboard-write"></iframe>
    <aside>
      <h1>Forepeak</h1>
      <p>
        The phone app, with browser stand-ins for its native services. Relaunch it after a code
        change.
      </p>
      <h2>Phone</h2>
      <label><input id="offline" type="checkbox" />Offline</label>
      <button id="relaunch">Relaunch</button>
      <button id="erase">Erase app data</button>
      <h2>Backend faults</h2>
      <div id="faults"></div>
      <h2>Components</h2>
      <a href="/storybook">Storybook</a>
    </aside>
  </body>
</html>
