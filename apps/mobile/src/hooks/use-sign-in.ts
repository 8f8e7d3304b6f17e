import { useMutation } from '@tanstack/react-query'
import { APP_SCHEME, OAUTH_CLIENT_ID, REDIRECT_PATH } from '@workout-plan/core/api/oauth'
import { AuthRequest, makeRedirectUri } from 'expo-auth-session'

import { ApiError, OFFLINE_MESSAGE } from '@/api/errors'
import { BACKEND_URL } from '@/config/env'
import { connection } from '@/lib/connection'
import { signIn } from '@/stores/session'

import type { UseMutationResult } from '@tanstack/react-query'

type Intent = 'signup' | 'signin'

async function runSignIn(intent: Intent): Promise<void> {
  if (!connection.getState().connected)
    throw new ApiError('offline', OFFLINE_MESSAGE)
  const redirectUri = makeRedirectUri({ native: `${APP_SCHEME}://${REDIRECT_PATH}`, path: REDIRECT_PATH })
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri, extraParams: { screen_hint: intent } })
  // The page sets no cookie worth sharing, and an ephemeral session spares iOS users a consent prompt.
  const result = await request.promptAsync(
    { authorizationEndpoint: `${BACKEND_URL}/auth/authorize` },
    { preferEphemeralSession: true },
  )
  if (result.type === 'error')
    throw new ApiError('sign_in_failed', 'Sign-in did not complete. Please try again.')
  if (result.type === 'success')
    await signIn({ code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri })
}

export function useSignIn(): UseMutationResult<void, Error, Intent> {
  return useMutation({ mutationFn: runSignIn })
}
