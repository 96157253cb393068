import Mustache from 'mustache';

interface Page {
  title: string;
  sections: { heading?: string; paragraphs: readonly string[] }[];
  /** The label of a button that posts back to the page's own address. */
  button?: string;
}

const TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} · Liftkin</title>
  <style>
    body { max-width: 40rem; margin: 0 auto; padding: 3rem 1rem; background: #151718; color: #BDC3CB; font: 1rem/1.6 system-ui, sans-serif }
    header { color: #8DC28A; font-size: .75rem; font-weight: 700; letter-spacing: .1rem }
    h1, h2 { color: #FFFFFF; line-height: 1.2 }
    h1 { margin-top: .25rem }
    h2 { margin-top: 2rem; font-size: 1.2rem }
    button { padding: .9rem 1.5rem; border: 0; border-radius: 14px; background: #8DC28A; color: #12200F; font: inherit; font-weight: 700 }
  </style>
</head>
<body>
  <header>LIFTKIN</header>
  <main>
    <h1>{{title}}</h1>
    {{#sections}}
      {{#heading}}<h2>{{.}}</h2>{{/heading}}
      {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
    {{/sections}}
    {{#button}}<form method="post"><button>{{.}}</button></form>{{/button}}
  </main>
</body>
</html>`;

export const renderPage = (page: Page) => Mustache.render(TEMPLATE, page);
