import escapeHtml from 'escape-html'

import { MIN_PASSWORD_LENGTH } from '../credentials'
import { fieldMarkup } from './layout'

import type { Page } from './layout'

export interface FormErrors {
  email?: string
  password?: string
  form?: string
}

export interface SignInForm {
  registering: boolean
  /** The same request with the other form. */
  switchHref: string
  email?: string
  errors?: FormErrors
}

export const NEW_PASSWORD = { autocomplete: 'new-password', hint: `At least ${MIN_PASSWORD_LENGTH} characters` }

const REGISTRATION = {
  title: 'Create your account',
  lead: 'Your first 7 days of Premium are free. No card needed.',
  password: NEW_PASSWORD,
  submit: 'Create account',
  question: 'Already have an account?',
  other: 'Sign in',
  help: '',
}

const SIGN_IN = {
  title: 'Welcome back',
  lead: 'Sign in to carry on with your training.',
  password: { autocomplete: 'current-password' },
  submit: 'Sign in',
  question: 'New here?',
  other: 'Create an account',
  help: `<details><summary>Can’t sign in?</summary>
<p>Ask whoever runs this service for a link to choose a new password. The workouts on your phone stay there.</p>
</details>`,
}

export function signInPage({ registering, switchHref, email, errors = {} }: SignInForm): Page {
  const words = registering ? REGISTRATION : SIGN_IN
  return {
    title: words.title,
    lead: words.lead,
    body: `<form method="post" novalidate>
${errors.form === undefined ? '' : `<p class="alert" role="alert">${escapeHtml(errors.form)}</p>`}
${fieldMarkup({ name: 'email', label: 'Email', autocomplete: 'username', value: email, error: errors.email })}
${fieldMarkup({ name: 'password', label: 'Password', ...words.password, error: errors.password })}
<button class="submit">${words.submit}</button></form>
<footer><p>${words.question} <a href="${escapeHtml(switchHref)}">${words.other}</a></p>${words.help}</footer>`,
  }
}
