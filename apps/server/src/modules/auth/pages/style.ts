export const FONT_PATH = '/auth/inter.woff2'

/** The app's colours, spacing and shapes. */
export const PAGE_STYLE = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}) }
:root { color-scheme: light dark; --ground: #F4F4F5; --card: #FFFFFF; --line: #8E8E98; --text: #09090B;
  --secondary: #52525B; --accent: #1D4ED8; --danger: #B91C1C }
@media (prefers-color-scheme: dark) {
  :root { --ground: #000000; --card: #18181B; --line: #63636B; --text: #FFFFFF; --secondary: #A1A1AA;
    --accent: #60A5FA; --danger: #F87171 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--ground); color: var(--text);
  font: 1rem/1.45 Inter, system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere }
main { max-width: 26rem; margin: 0 auto; padding: clamp(16px, 5vh, 64px) 20px 32px; display: grid; gap: 20px }
.brand { display: flex; align-items: center; gap: 12px; font-weight: 700 }
h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em }
h1 + p { margin-top: 8px }
p, summary { color: var(--secondary) }
form { display: grid; gap: 16px }
label { display: block; margin-bottom: 6px; font-size: 0.875rem; font-weight: 600 }
.box { display: flex; background: var(--card); border: 1px solid var(--line); border-radius: 12px }
.box:focus-within { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent) }
.box.invalid { border-color: var(--danger); box-shadow: 0 0 0 1px var(--danger) }
input { flex: 1; width: 100%; min-width: 0; min-height: 50px; padding: 0 16px; border: 0; border-radius: 12px;
  outline: 0; background: none; color: inherit; font: inherit }
button { min-height: 50px; padding: 0 16px; border: 0; font: inherit; font-weight: 600; cursor: pointer }
button:active, a:active, summary:active { opacity: 0.6 }
button:focus-visible, a:focus-visible, summary:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
.reveal { flex: none; border-radius: 12px; background: none; color: var(--accent); font-size: 0.875rem }
.submit { margin-top: 4px; border-radius: 999px; background: var(--text); color: var(--ground) }
.note { margin-top: 6px; font-size: 0.875rem }
.error { color: var(--danger) }
.alert { padding: 12px 16px; border-radius: 12px; background: var(--card); color: var(--danger); font-weight: 500 }
footer { text-align: center }
a { display: inline-block; padding: 11px 4px; color: var(--accent); font-weight: 600; text-decoration: none }
summary { padding: 12px 0; font-size: 0.875rem; cursor: pointer }
details p { font-size: 0.875rem }
`
