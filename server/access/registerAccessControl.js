import { isSubscriptionActive } from '@dentwright/domain/subscription/subscription.js';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors/ApiError.js';
import { authenticateToken } from './sessions.js';

/** The values of a route's `config.access`. */
const ACCESS_LEVELS = {
  public: {},
  session: { needsSession: true },
  ownerSession: { needsSession: true, needsOwner: true },
  member: { needsSession: true, needsSubscription: true },
  owner: { needsSession: true, needsSubscription: true, needsOwner: true },
};

export function getAccessLevel(routeConfig) {
  return routeConfig?.access ?? 'member';
}

function assertKnownAccessLevel({ method, url, config }) {
  if (!Object.hasOwn(ACCESS_LEVELS, getAccessLevel(config))) {
    throw new Error(`Unknown config.access "${config.access}" on ${method} ${url}`);
  }
}

function readBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

async function authorizeRequest(request) {
  const rules = ACCESS_LEVELS[getAccessLevel(request.routeOptions.config)];
  if (request.is404 || !rules.needsSession) return;

  const app = request.server;
  const { sessionId, member, subscription } = await authenticateToken(
    app,
    readBearerToken(request),
  );
  if (rules.needsSubscription && !isSubscriptionActive(subscription, app.clock.now())) {
    throw new ApiError(403, 'subscription_inactive', "Your team's subscription is inactive");
  }
  if (rules.needsOwner && member.role !== 'owner') {
    throw new ApiError(403, 'forbidden', 'Only the account owner can do this');
  }
  request.sessionId = sessionId;
  request.member = member;
}

/** Authorizes every request before its body is read, and sets `request.member`. */
export const registerAccessControl = fastifyPlugin(async (app) => {
  app.decorateRequest('member', null);
  app.decorateRequest('sessionId', null);
  app.addHook('onRoute', assertKnownAccessLevel);
  app.addHook('onRequest', authorizeRequest);
});
