<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0d2137" />
    <meta property="og:title" content="Join the operation on Squadgrid" />
    <meta property="og:description" content="Open this invite on your phone and pick a unit." />
    <link rel="icon" href="data:," />
    <title>Squadgrid invite</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background:
          linear-gradient(#172e48 1px, transparent 0) 0 0 / 39px 39px,
          linear-gradient(90deg, #172e48 1px, transparent 0) 0 0 / 39px 39px,
          #0d2137;
        color: #b4c4d9;
        font: 1.0625rem/1.45 system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 20rem;
        padding: 24px;
      }
      svg {
        width: 96px;
        height: 96px;
      }
      h1 {
        margin: 16px 0 8px;
        color: #fff;
        font-size: 1.75rem;
        line-height: 1.2;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 16px;
        border-radius: 12px;
        background: #c05621;
        color: #fff;
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <svg role="img" aria-label="Squadgrid" xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 96 96" fill="none"><path d="M34 10v76M62 10v76M10 34h76M10 62h22M64 62h22" stroke="#3B6295" stroke-width="2.5"/><path d="M10 26V14a4 4 0 0 1 4-4h12M70 10h12a4 4 0 0 1 4 4v12M86 70v12a4 4 0 0 1-4 4H70M26 86H14a4 4 0 0 1-4-4V70" stroke="#fff" stroke-width="5" stroke-linecap="round"/><path d="M48 22 69 72 48 60 27 72z" fill="#F08A3C" stroke="#0D2137" stroke-width="4" stroke-linejoin="round"/></svg>
      <section id="valid" hidden>
        <h1>You're invited</h1>
        <p>Pick a unit and you are on the map with your team.</p>
        <a>Open in Squadgrid</a>
        <small>Nothing happens? Install Squadgrid on this phone, then open the link again.</small>
      </section>
      <section id="incomplete" hidden>
        <h1>This link is incomplete</h1>
        <p>Ask the organiser to send it again, or scan their QR code in Squadgrid.</p>
      </section>
      <noscript><p>Turn on JavaScript, or scan the organiser's QR code in Squadgrid.</p></noscript>
    </main>
    <script>
      // The token is in the fragment, which a browser sends to no server.
      function showInvite() {
        const token = location.hash.slice(1);
        const isValid = /^[\w-]{16,64}$/.test(token);
        document.querySelector('#valid').hidden = !isValid;
        document.querySelector('#incomplete').hidden = isValid;
        document.querySelector('a').href = 'squadgrid://invite/' + token;
      }
      addEventListener('hashchange', showInvite);
      showInvite();
    </script>
  </body>
</html>
