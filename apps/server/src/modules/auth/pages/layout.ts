import { createHash } from 'node:crypto'

import escapeHtml from 'escape-html'

import { toRefusal } from '../../../http/errors'
import { PAGE_STYLE } from './style'

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

const REVEAL_SCRIPT = `
for (const button of document.querySelectorAll('.reveal')) {
  button.hidden = false
  button.onclick = () => {
    const input = button.previousElementSibling
    const reveal = input.type === 'password'
    input.type = reveal ? 'text' : 'password'
    button.textContent = reveal ? 'Hide' : 'Show'
  }
}`

const LOGO = `<svg width="40" height="40" viewBox="-70 -70 140 140" fill="none"
 stroke-linecap="round" aria-hidden="true">
<rect x="-70" y="-70" width="140" height="140" rx="34" fill="#09090B"/>
<circle r="44.5" stroke="#27272A" stroke-width="11"/>
<path d="M0 -44.5A44.5 44.5 0 1 1 -44.5 0" stroke="#2563EB" stroke-width="11"/>
<g stroke="#FFF" transform="rotate(-45)"><path d="M-14 0h28M-26.5 -6v12M26.5 -6v12" stroke-width="7"/>
<path d="M-16 -11v22M16 -11v22" stroke-width="10"/></g></svg>`

function allow(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`
}

const POLICY = [
  `default-src 'none'`,
  `style-src ${allow(PAGE_STYLE)}`,
  `script-src ${allow(REVEAL_SCRIPT)}`,
  `font-src 'self'`,
  `img-src data:`,
  `base-uri 'none'`,
  `frame-ancestors 'none'`,
].join('; ')

export interface Page {
  title: string
  lead: string
  /** Markup, in which the caller has escaped every value. */
  body?: string
}

export interface Field {
  name: 'email' | 'password'
  label: string
  autocomplete: string
  value?: string
  hint?: string
  error?: string
}

export function fieldMarkup({ name, label, autocomplete, value = '', hint, error }: Field): string {
  const note = error ?? hint
  const described = note === undefined ? '' : ` aria-describedby="${name}-note"`
  const noteAttributes = error === undefined ? 'class="note"' : 'class="note error" role="alert"'
  return `<div><label for="${name}">${label}</label>
<div class="box${error === undefined ? '' : ' invalid'}">
<input id="${name}" name="${name}" type="${name}" value="${escapeHtml(value)}" autocomplete="${autocomplete}" required
 autocapitalize="none" spellcheck="false" aria-invalid="${error !== undefined}"${described}>
${name === 'password' ? '<button type="button" class="reveal" hidden>Show</button>' : ''}</div>
${note === undefined ? '' : `<p id="${name}-note" ${noteAttributes}>${escapeHtml(note)}</p>`}</div>`
}

export function sendPage(reply: FastifyReply, { title, lead, body = '' }: Page): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' })
    .send(`<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Workout Plan</title><link rel="icon" href="data:,"><style>${PAGE_STYLE}</style></head>
<body><main><div class="brand">${LOGO}Workout Plan</div>
<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(lead)}</p></header>
${body}</main><script>${REVEAL_SCRIPT}</script></body></html>`)
}

export function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, message } = toRefusal(error, request)
  return sendPage(reply.code(statusCode), { title: 'That didn’t work', lead: message })
}
