import {
  codeCheck,
  codeRequest,
  identityProof,
  nonceReply,
  refreshRequest,
  session,
} from '#core/schemas/auth.js';
import { HOUR } from '#core/time.js';
import { route } from '../http/route.js';
import { mailCode, signInWithCode } from '../services/emailSignIn.js';
import { createProviderSignIn, issueNonce } from '../services/providerSignIn.js';
import { refreshSession, signOut } from '../services/sessions.js';

export default async function authRoutes(app) {
  route(
    app,
    'POST /auth/email/request',
    {
      summary: 'Mail a sign-in code',
      access: 'public',
      body: codeRequest,
      rateLimit: { max: 30, timeWindow: HOUR },
    },
    (ctx, { body }) => mailCode(ctx, body),
  );

  route(
    app,
    'POST /auth/email/verify',
    {
      summary: 'Sign in with a code',
      access: 'public',
      body: codeCheck,
      reply: session,
      rateLimit: { max: 100, timeWindow: HOUR },
    },
    (ctx, { body }) => signInWithCode(ctx, body),
  );

  route(
    app,
    'POST /auth/nonce',
    {
      summary: 'Get a nonce for one Apple or Google sign-in',
      access: 'public',
      reply: nonceReply,
      rateLimit: { max: 100, timeWindow: HOUR },
    },
    issueNonce,
  );

  for (const provider of ['apple', 'google']) {
    const signIn = createProviderSignIn(app.parts.config, provider);
    route(
      app,
      `POST /auth/${provider}`,
      {
        summary: "Sign in with the provider's identity token",
        access: 'public',
        body: identityProof,
        reply: session,
      },
      (ctx, { body }) => signIn(ctx, body),
    );
  }

  route(
    app,
    'POST /auth/refresh',
    {
      summary: 'Trade a refresh token for new tokens',
      access: 'public',
      body: refreshRequest,
      reply: session,
    },
    (ctx, { body }) => refreshSession(ctx, body.refreshToken),
  );

  route(
    app,
    'POST /auth/sign-out',
    { summary: 'End this sign-in', access: 'account', prepare: (_ctx, { sessionId }) => sessionId },
    (ctx, { prepared: sessionId }) => signOut(ctx, sessionId),
  );
}
