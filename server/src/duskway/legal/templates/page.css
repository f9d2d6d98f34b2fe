:root {
  --background: #0e1317;
  --surface: #181e22;
  --border: #ffffff1f;
  --text: #f2f5f6;
  --secondary: #b9c2c6;
  --muted: #97a4ab;
  --accent: #5ad7ea;
  --success: #5bdca8;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background) linear-gradient(#1d2d45, #1c2230 45%, var(--background)) no-repeat;
  background-size: 100% 22rem;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 2rem 1.25rem;
  color: var(--secondary);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
dt,
strong,
.wordmark {
  color: var(--text);
  font-weight: 600;
}

.wordmark {
  font-size: 0.8125rem;
  letter-spacing: 0.35em;
}

h1 {
  margin: 2.5rem 0 0.75rem;
  font-size: 2rem;
  line-height: 1.15;
}

h2 {
  margin: 2.5rem 0 0.75rem;
  font-size: 1.25rem;
  line-height: 1.3;
}

.lead {
  font-size: 1.125rem;
}

main p + p,
main p + .card,
.card + p {
  margin-top: 0.75rem;
}

.card {
  padding: 0 1rem;
  border-radius: 1rem;
  background: var(--surface);
  list-style: none;
}

.card > * {
  padding: 0.875rem 0;
}

.card > * + * {
  border-top: 1px solid var(--border);
}

dd {
  margin-top: 0.25rem;
  font-size: 0.9375rem;
}

.retention {
  color: var(--muted);
  font-size: 0.8125rem;
}

.never li {
  display: flex;
  gap: 0.875rem;
  color: var(--text);
}

.never li::before {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin-top: 0.2rem;
  border: 2px solid var(--success);
  border-radius: 50%;
  background: linear-gradient(45deg, transparent 44%, var(--success) 46% 54%, transparent 56%);
  content: '';
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  margin-top: 2.5rem;
  padding-top: 0.5rem;
  border-top: 1px solid var(--border);
}

footer a {
  padding: 0.625rem 0;
}

a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}
