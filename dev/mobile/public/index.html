<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Confines react-native-web's modals, which are children of body, to the frame in Preview.tsx. */
      @media (min-width: 800px) {
        body > div:not(#root):not(:empty):has([aria-modal]) {
          position: fixed;
          inset: 0 calc(50% + 5px) 0 calc(50% - 395px);
          max-height: 844px;
          margin: auto 0;
          overflow: hidden;
          border-radius: 28px;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
