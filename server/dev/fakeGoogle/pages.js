import {html} from 'hono/html';

const renderPage = (title, content) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <style>
          body {
            font: 16px system-ui;
            max-width: 420px;
            margin: 32px auto;
            padding: 0 20px;
            color: #1f1f1f;
          }
          button,
          input {
            font: inherit;
            box-sizing: border-box;
            width: 100%;
            margin: 4px 0;
            padding: 12px 16px;
            text-align: left;
            border: 1px solid #c4c7c5;
            border-radius: 12px;
            background: white;
          }
          small {
            display: block;
            color: #5e5e5e;
          }
        </style>
      </head>
      <body>
        <small>Development stand-in for Google</small>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`;

export const renderAccountChooser = accounts =>
  renderPage(
    'Choose an account',
    html`<form method="post">
        ${accounts.map(
          account =>
            html`<button name="email" value="${account.email}">
              ${account.name}<small>${account.email} · ${account.note}</small>
            </button>`,
        )}
      </form>
      <h2>Use another account</h2>
      <form method="post">
        <input name="name" aria-label="Name" placeholder="Name" required />
        <input
          name="email"
          type="email"
          aria-label="Email"
          placeholder="Email"
          required />
        <button>Next</button>
      </form>`,
  );

export const renderConsentPage = email =>
  renderPage(
    'Ourfold wants access to your Google Account',
    html`<p>${email}</p>
      <p>
        See, edit, create and delete only the specific Google Drive files that
        you use with this app.
      </p>
      <form method="post">
        <input type="hidden" name="email" value="${email}" />
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="identity_only">
          Continue without Drive
        </button>
        <button name="decision" value="deny">Deny</button>
      </form>`,
  );
