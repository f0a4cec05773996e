<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kudojar: two devices</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        justify-content: center;
        margin: 0;
        padding: 20px;
        background: #efe7df;
        color: #33261c;
        font:
          600 14px system-ui,
          sans-serif;
      }
      figure {
        margin: 0;
        text-align: center;
      }
      iframe {
        display: block;
        height: clamp(568px, 100vh - 90px, 844px);
        margin-bottom: 8px;
        border: 8px solid #33261c;
        border-radius: 32px;
      }
    </style>
  </head>
  <body>
    <figure>
      <iframe title="Phone" width="390"></iframe>
      <figcaption>Phone</figcaption>
    </figure>
    <figure>
      <iframe title="Tablet" width="860"></iframe>
      <figcaption>Tablet</figcaption>
    </figure>
    <script>
      const inviteLink = new URLSearchParams(location.search).get('link');

      for (const frame of document.querySelectorAll('iframe')) {
        const query = new URLSearchParams({ device: frame.title });
        const hasFamily = localStorage.getItem(`kudojar/${frame.title}/credentials`) !== null;
        if (inviteLink && !hasFamily) {
          query.set('link', inviteLink);
        }
        frame.src = `/?${query}`;
      }
    </script>
  </body>
</html>
