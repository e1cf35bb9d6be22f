// npm runs this for `npm pack` and for an install from git, which both need the web app. It also
// runs it for `npm ci`, where the build would only delay the tests; `npm start` builds when needed.
if (process.env.npm_command !== 'ci') await import('./buildWeb.js');
