/** The app's dark palette and type scale. */
export const PAGE_STYLES = `
  :root {
    color-scheme: dark;
    --background: #0b1120; --card: #111827; --raised: #1e293b; --border: #263246;
    --outline: #64748b; --text: #fff; --secondary: #cbd5e1; --muted: #94a3b8;
    --accent: #38bdf8; --success: #34d399; --warning: #fbbf24; --danger: #f87171;
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    display: flex; flex-direction: column; max-width: 480px; min-height: 100dvh; margin: auto;
    padding: 16px; background: var(--background); color: var(--text); overflow-wrap: anywhere;
    font: 500 16px/24px Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  }
  main { display: flex; flex: 1; flex-direction: column; gap: 24px; }
  svg { flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
  footer {
    display: flex; align-items: center; justify-content: center; gap: 8px; padding-top: 16px;
    color: var(--muted); font-size: 13px;
  }
  .logo { width: 18px; height: 18px; }
  .button {
    display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px;
    padding: 8px 20px; border-radius: 28px; background: linear-gradient(90deg, #027bbd, #2563eb);
    color: var(--text); font-weight: 700; text-align: center; text-decoration: none;
  }
  .button:active { opacity: 0.7; }
  .message { display: grid; gap: 12px; margin: auto 0; text-align: center; }
  .message h1 { font-size: 24px; font-weight: 800; line-height: 28px; }
  .message p { color: var(--secondary); }
  .message .button { margin-top: 12px; }
`;
