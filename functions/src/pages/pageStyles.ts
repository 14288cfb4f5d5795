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
  .button.secondary { border: 1px solid var(--outline); background: var(--raised); }
  .icon { width: 20px; height: 20px; stroke: currentColor; stroke-width: 2; }
  .accent { color: var(--accent); }
  .success { color: var(--success); }
  .warning { color: var(--warning); }
  .danger { color: var(--danger); }
  .muted { color: var(--secondary); }
  ol { list-style: none; }

  header { display: flex; align-items: center; gap: 12px; }
  header strong { flex: 1; line-height: 20px; }
  .initial {
    display: grid; flex: none; place-items: center; width: 36px; height: 36px; border-radius: 12px;
    background: #f8fafc; color: var(--background); font-weight: 800;
  }
  .pill {
    flex: none; padding: 3px 10px; border: 1px solid color-mix(in srgb, currentColor 28%, transparent);
    border-radius: 12px; background: color-mix(in srgb, currentColor 12%, transparent);
    font-size: 12px; font-weight: 700; line-height: 16px;
  }

  .headline { display: grid; grid-template-columns: auto 1fr; align-items: center; column-gap: 16px; }
  .headline h1 { display: contents; font: inherit; }
  .headline h1 span { grid-column: 1 / -1; color: var(--secondary); }
  .headline time { font-size: clamp(52px, 18vw, 72px); font-weight: 800; letter-spacing: -0.04em; line-height: 80px; white-space: nowrap; }
  .headline p { color: var(--secondary); font-size: 14px; line-height: 20px; }
  .headline p strong { display: block; font-size: 16px; }
  .ending h1 { margin: 8px 0; font-size: 32px; font-weight: 800; line-height: 40px; }
  .ending p { color: var(--secondary); }

  .trip { color: var(--muted); font-size: 12px; line-height: 16px; }
  .trip strong { color: var(--text); }
  .track {
    position: relative; height: 4px; margin: 14px 7px 0;
    background: linear-gradient(var(--accent) 0 0) 0 / var(--progress) 100% no-repeat,
      radial-gradient(circle, var(--outline) 1.5px, transparent 2px) 0 50% / 8px 4px;
  }
  .marker {
    position: absolute; z-index: 1; top: -14px; left: clamp(-8px, var(--progress) - 16px, 100% - 24px);
    display: grid; place-items: center; width: 32px; height: 32px; border: 2px solid var(--text);
    border-radius: 50%; background: #2563eb; box-shadow: 0 0 0 5px #38bdf829; color: var(--text);
  }
  .trip ol { position: relative; height: 64px; margin: 0 7px; }
  .trip li { position: absolute; left: calc(var(--left) - 13%); width: 26%; padding-top: 20px; text-align: center; }
  .trip li strong { display: block; overflow: hidden; font-size: 13px; line-height: 20px; text-overflow: ellipsis; white-space: nowrap; }
  .trip li::before {
    position: absolute; top: -9px; left: calc(50% - 7px); width: 8px; height: 8px; content: '';
    border: 3px solid var(--accent); border-radius: 50%; background: var(--background);
  }
  .trip li:first-child { left: -7px; width: var(--start-width); text-align: left; }
  .trip li:first-child::before { left: 0; }
  .trip li:last-child { right: -7px; left: auto; width: var(--end-width); text-align: right; }
  .trip li:last-child::before { right: 0; left: auto; border-color: var(--text); border-radius: 4px; background: var(--text); }
  .trip p { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 4px 12px; }

  .card { padding: 10px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
  .card h2 { font-size: 16px; font-weight: 700; }
  .vehicle { display: flex; align-items: center; gap: 14px; }
  .vehicle > img, .vehicle > svg { flex: none; width: 104px; height: 72px; border-radius: 12px; background: var(--raised); object-fit: cover; stroke: var(--accent); }
  .vehicle p { color: var(--muted); font-size: 13px; line-height: 18px; }
  .plate { display: inline-flex; overflow: hidden; margin-top: 6px; border-radius: 6px; background: #f8fafc; color: var(--background); font-size: 14px; font-weight: 800; vertical-align: top; }
  .plate b { padding: 0 6px; background: #1d4ed8; color: var(--text); font-size: 12px; }
  .plate span { padding: 0 8px; }
  .findings { padding: 14px 16px; border-color: color-mix(in srgb, currentColor 40%, transparent); }
  .findings ul { margin: 4px 0 0 18px; color: var(--text); font-size: 14px; }

  .milestones li { position: relative; display: flex; gap: 14px; padding-bottom: 18px; font-size: 14px; line-height: 20px; }
  .milestones li:last-child { padding-bottom: 0; }
  .milestones li:not(:last-child)::before { position: absolute; top: 23px; bottom: 3px; left: 9px; width: 2px; background: var(--border); content: ''; }
  .milestones strong { flex: 1; font-weight: 600; }
  .milestones .time { max-width: 45%; color: var(--muted); text-align: right; }
  .dot { flex: none; width: 20px; height: 20px; border: 2px solid var(--outline); border-radius: 50%; }
  .done .dot { border: 0; background: var(--success); color: var(--background); }
  .current, .milestones .current .time { color: var(--accent); }
  .current .dot { padding: 3px; border-color: var(--accent); background: var(--accent) content-box; }
  .upcoming { color: var(--muted); }
  .actions { display: grid; gap: 12px; margin-top: auto; }

  @media (min-width: 720px) {
    body { max-width: 600px; justify-content: center; padding: 32px 16px; }
    main { flex: none; padding: 32px; border: 1px solid var(--border); border-radius: 28px; background: #0f172a; }
  }
`;
