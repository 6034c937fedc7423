<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Forepeak</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/fonts/MaterialDesignIcons.ttf');
      }
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        font-family: system-ui, sans-serif;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows as 0 high and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Bundling. The first time takes a minute.</p></div>
    <script type="module">
      // Metro cannot bundle sqlite-wasm, so the page loads it for the bundle.
      import initializeSqlite from '/sqlite/index.mjs';

      const [sqlite3] = await Promise.all([
        initializeSqlite(),
        document.fonts.load('24px MaterialDesignIcons'),
      ]);
      window.previewEnvironment = { catalogueUrl: '%CATALOGUE_URL%', sqlite3 };
      document.body.append(
        Object.assign(document.createElement('script'), { src: '%BUNDLE_URL%' }),
      );
    </script>
  </body>
</html>
