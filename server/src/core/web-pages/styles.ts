import { FONT_PATH } from './font.ts';

/** The app's tokens and shapes, for the server's HTML pages. */
export const STYLES = `
  @font-face { font-family: 'Be Vietnam Pro'; font-weight: 600 800; font-display: swap; src: url(${FONT_PATH}); }
  :root {
    color-scheme: light dark;
    --background: #fff; --surface: #fff; --surface-muted: #f5f5f5; --border: #e9e9e9;
    --text: #111; --text-muted: #666; --primary: #d0f205; --on-primary: #111;
    --accent: #596b00; --accent-muted: #edf2c9; --danger: #c22f2f; --danger-muted: #fdecec;
    --rank: #6d10c4; --rank-muted: #f3e8ff;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #000; --surface: #1a1a1a; --surface-muted: #2a2a2a; --border: #333;
      --text: #fff; --text-muted: #aaa;
      --accent: #d0f205; --accent-muted: #2a2e15; --danger: #ff7a7a; --danger-muted: #361717;
      --rank: #ca88ff; --rank-muted: #2a1442;
    }
  }
  * { box-sizing: border-box; }
  body {
    display: flex; flex-direction: column; gap: 1rem; min-height: 100vh; max-width: 40rem;
    margin: 0 auto; padding: 0.5rem 1rem; background: var(--background); color: var(--text);
    font: 0.9375rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { display: flex; align-items: center; gap: 0.625rem; font-size: 1.125rem; font-weight: 800; }
  header a { margin-left: auto; font-size: 0.875rem; font-weight: 600; }
  header a, footer a { padding: 0.75rem 0; text-decoration: none; }
  main, form { display: flex; flex-direction: column; gap: 0.75rem; }
  main { flex: 1; }
  footer { display: flex; flex-wrap: wrap; gap: 0 1.25rem; border-top: 1px solid var(--border); font-size: 0.8125rem; }
  footer a { color: var(--text-muted); }
  h1, h2, p, ul { margin: 0; }
  h1 { font-size: 1.625rem; line-height: 1.35; font-weight: 800; }
  h2 { margin-top: 0.75rem; font-size: 1rem; }
  p { color: var(--text-muted); }
  a { color: var(--accent); }
  :focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
  label { margin-bottom: -0.375rem; font-size: 0.8125rem; font-weight: 600; }
  input {
    width: 100%; min-height: 3rem; padding: 0 0.875rem; border: 1px solid var(--border); border-radius: 10px;
    background: var(--surface); color: inherit; font: inherit; font-size: 1rem;
  }
  .button {
    display: flex; align-items: center; justify-content: center; min-height: 3.125rem; padding: 0.5rem 1rem;
    border: 0; border-radius: 12px; background: var(--primary); color: var(--on-primary);
    font: inherit; font-size: 1rem; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
  }
  .button:active { opacity: 0.7; }
  .button.danger { background: var(--danger-muted); color: var(--danger); }
  .button.text { background: none; color: var(--accent); }
  .cover { width: 100%; aspect-ratio: 4 / 3; border-radius: 16px; background: var(--surface-muted); object-fit: cover; }
  .chips { display: flex; flex-wrap: wrap; gap: 0.375rem; }
  .chip { padding: 0.1875rem 0.625rem; border-radius: 10px; background: var(--accent-muted); color: var(--accent); font-size: 0.8125rem; font-weight: 600; }
  .chip.rank { background: var(--rank-muted); color: var(--rank); }
  .card { padding: 0; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); list-style: none; }
  .card li { padding: 0.625rem 0.875rem; }
  .card li + li { border-top: 1px solid var(--border); }
  .card small { display: block; color: var(--text-muted); font-size: 0.75rem; }
  .error { padding: 0.625rem 0.75rem; border-radius: 8px; background: var(--danger-muted); color: var(--text); }
  .status { display: flex; flex-direction: column; align-items: center; gap: 0.75rem; margin: auto 0; padding: 0 1rem 4rem; text-align: center; }
  .status svg { width: 5.5rem; height: 5.5rem; margin-bottom: 0.5rem; }
  header, h1, h2, label, strong, .button, .chip { font-family: 'Be Vietnam Pro', system-ui, sans-serif; }
`;
