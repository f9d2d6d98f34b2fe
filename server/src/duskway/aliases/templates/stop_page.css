* {
  box-sizing: border-box;
  margin: 0;
}

body {
  --tint: #5ad7ea;
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: 32px 20px;
  background: linear-gradient(#12263a, #0e1317 360px);
  color: #f2f5f6;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.stopped {
  --tint: #5bdca8;
}

.unknown {
  --tint: #f4c76b;
}

header {
  font-weight: 700;
  letter-spacing: 0.32em;
  text-indent: 0.32em;
}

main {
  width: 100%;
  max-width: 26rem;
  margin: auto 0;
  padding: 56px 0;
}

.emblem {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin: 0 auto 48px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--tint) 14%, transparent);
  box-shadow:
    0 0 0 14px color-mix(in srgb, var(--tint) 5%, transparent),
    0 0 0 28px color-mix(in srgb, var(--tint) 3%, transparent);
}

svg {
  width: 40px;
  fill: none;
  stroke: var(--tint);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin-bottom: 12px;
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.2;
  text-wrap: balance;
}

p {
  color: #b9c2c6;
}

h2,
small {
  display: block;
  color: #97a4ab;
  font-size: 0.8125rem;
  font-weight: 400;
}

h2 {
  margin: 28px 4px 8px;
  text-align: start;
}

ul {
  padding: 0;
  border-radius: 16px;
  background: #181e22;
  list-style: none;
  text-align: start;
}

li {
  padding: 16px;
  color: #5ad7ea;
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}

li + li {
  border-top: 1px solid #ffffff14;
}

.stopped li {
  color: #97a4ab;
}

button {
  width: 100%;
  min-height: 54px;
  margin: 24px 0 12px;
  border: 1px solid #ffffff33;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.75;
}

button:focus-visible {
  outline: 2px solid #f2f5f6;
  outline-offset: 3px;
}

.primary {
  border: 0;
  background: #5ad7ea;
  color: #04161a;
}
