import { randomUUID } from 'node:crypto'

import OAuth2Server from '@node-oauth/oauth2-server'
import { OAUTH_CLIENT_ID } from '@workout-plan/core/api/oauth'
import { eq } from 'drizzle-orm'

import { authorizationCodes } from '../../db/schema'
import { newSecret, sha256 } from './secrets'
import { ACCESS_TOKEN_SEC, findSignIn, newRefreshToken, storeTokens } from './sign-ins'

import type { Context } from '../../context'
import type { SignIn } from './sign-ins'

const CODE_MS = 5 * 60_000
const APP_CLIENT = { id: OAUTH_CLIENT_ID, grants: ['authorization_code', 'refresh_token'] }

type TokenModel = Omit<
  OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel,
  'getAccessToken' | 'saveAuthorizationCode'
>

export interface CodeRequest {
  accountId: string
  redirectUri: string
  codeChallenge: string
}

export async function issueCode({ db, now }: Context, request: CodeRequest): Promise<string> {
  const code = newSecret()
  await db.insert(authorizationCodes)
    .values({ ...request, codeHash: sha256(code), expiresAt: new Date(now() + CODE_MS) })
  return code
}

/** The library's "user" is our sign-in. */
function tokenModel(context: Context): TokenModel {
  return {
    getClient: async id => id === APP_CLIENT.id && APP_CLIENT,
    generateRefreshToken: async (_client, signIn) => newRefreshToken((signIn as SignIn).id),

    // Reading a code spends it, so that of two simultaneous exchanges one fails.
    async getAuthorizationCode(authorizationCode) {
      const [code] = await context.db.delete(authorizationCodes)
        .where(eq(authorizationCodes.codeHash, sha256(authorizationCode)))
        .returning()
      return code && {
        authorizationCode,
        // The library compares this with the system's clock.
        expiresAt: new Date(Date.now() + code.expiresAt.getTime() - context.now()),
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge,
        codeChallengeMethod: 'S256',
        client: APP_CLIENT,
        user: { id: randomUUID(), accountId: code.accountId } satisfies SignIn,
      }
    },
    revokeAuthorizationCode: async () => true,

    async getRefreshToken(refreshToken) {
      const signIn = await findSignIn(context, refreshToken)
      return signIn && { refreshToken, client: APP_CLIENT, user: signIn }
    },
    // Older tokens go in the transaction that stores the new ones.
    revokeToken: async () => true,

    async saveToken({ accessToken, refreshToken }, client, signIn) {
      if (!await storeTokens(context, signIn as SignIn, { accessToken, refreshToken }))
        throw new OAuth2Server.InvalidGrantError('Invalid grant: this sign-in has ended')
      return { accessToken, refreshToken, client, user: signIn }
    },
  }
}

/** Runs the token endpoint. The app is a public client: PKCE stands in for a secret. */
export function createOAuthServer(context: Context): OAuth2Server {
  return new OAuth2Server({
    // The library's type also asks for the methods of endpoints that are not used here.
    model: tokenModel(context) as TokenModel & OAuth2Server.ExtensionModel,
    accessTokenLifetime: ACCESS_TOKEN_SEC,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  })
}
