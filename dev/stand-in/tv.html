<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>Stand-in TV</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: grid;
      grid-template-rows: minmax(0, 1fr) auto;
      height: 100vh;
      margin: 0;
      background: #000;
      color: #e8eaf0;
      font:
        16px system-ui,
        sans-serif;
    }
    main {
      display: grid;
      place-items: center;
      background: center / contain no-repeat;
      font-size: 5vw;
    }
    footer {
      padding: 8px 16px;
      background: #1c1d21;
    }
  </style>
  <main></main>
  <footer></footer>
  <script>
    const glass = document.querySelector('main');
    const caption = document.querySelector('footer');

    async function draw() {
      const { showing, file, hasPicture, isPaused, volume } = await (
        await fetch('/tv/state')
      ).json();
      glass.style.backgroundImage = hasPicture
        ? `url("/tv/picture?${encodeURIComponent(file)}")`
        : '';
      glass.textContent = hasPicture ? '' : file;
      caption.textContent = `Showing: ${showing}${isPaused ? ' (paused)' : ''} · volume ${volume ?? 'fixed'}`;
    }

    setInterval(draw, 300);
  </script>
</html>
