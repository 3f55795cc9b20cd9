<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{title}} · Tideover</title>
    <style>
      :root {
        --accent: #be185d;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --accent: #f9a8d4;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem;
        font:
          1.0625rem/1.55 system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      header {
        font-weight: 700;
      }
      header,
      a {
        color: var(--accent);
      }
      h1 {
        margin-top: 0.25rem;
        line-height: 1.2;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.25rem;
      }
      ul,
      ol {
        padding-left: 1.25rem;
      }
      li {
        margin: 0.5rem 0;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        column-gap: 1.5rem;
        margin-top: 2rem;
        border-top: 1px solid GrayText;
      }
      nav a {
        padding: 0.75rem 0;
      }
    </style>
  </head>
  <body>
    <header>Tideover</header>
    <main>
      <h1>{{title}}</h1>
      {{> content}}
      <h2>Contact</h2>
      <p>
        You can reach {{operator.name}}, which runs this service, at
        <a href="mailto:{{operator.contact}}">{{operator.contact}}</a>.
      </p>
    </main>
    <nav>
      <a href="privacy">Privacy</a>
      <a href="terms">Terms</a>
      <a href="delete-account">Delete your account</a>
    </nav>
  </body>
</html>
