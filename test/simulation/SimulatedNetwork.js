import { AxiosError } from 'axios';

async function encodeBody({ data, headers }) {
  if (!(data instanceof FormData)) return { payload: data, headers: headers.toJSON() };
  const encodedForm = new Response(data);
  return {
    payload: Buffer.from(await encodedForm.arrayBuffer()),
    headers: headers.concat({ 'Content-Type': encodedForm.headers.get('content-type') }).toJSON(),
  };
}

/**
 * Holds each request and each reply until the simulation delivers or drops it. An exchange is
 * `{phone, config, response?}`, and its phone gives up on it at the request's own timeout.
 */
export class SimulatedNetwork {
  exchanges = [];
  /** Requests that may reach the server once more, long after their phone has moved on. */
  delayedRequests = [];

  #backend;
  #wireLog;

  constructor({ backend, wireLog }) {
    this.#backend = backend;
    this.#wireLog = wireLog;
  }

  /** The axios adapter of one run of the app. */
  sendRequest({ phone, clock, config }) {
    return new Promise((resolve, reject) => {
      const failRequest = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
      if (!phone.isOnline) {
        failRequest();
        return;
      }
      clock.setTimeout(failRequest, config.timeout || Infinity);
      const settleRequest = (response) =>
        response.status < 300
          ? resolve(response)
          : reject(new AxiosError('Request failed', undefined, config, undefined, response));
      this.exchanges.push({ phone, config, settleRequest, failRequest });
    });
  }

  /** Runs a request on a server, and keeps the reply in `exchange.response`. */
  async deliverRequest(exchange, instance = this.#backend.instances[0]) {
    const { method, url, params } = exchange.config;
    const body = await encodeBody(exchange.config);
    const reply = await instance.app.inject({ method, url, query: params, ...body });
    exchange.response = { status: reply.statusCode, headers: reply.headers, data: reply.body };
    this.#wireLog.recordExchange(exchange);
  }

  /** Moves an exchange one step on: the request to the server, or else the reply to the phone. */
  async advanceExchange(exchange) {
    if (exchange.response) this.removeExchange(exchange).settleRequest(exchange.response);
    else await this.deliverRequest(exchange);
  }

  /** The phone hears nothing more, unless the caller fails or settles the returned exchange. */
  removeExchange(exchange) {
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
    return exchange;
  }

  failExchanges(isAffected = () => true) {
    this.exchanges
      .filter(isAffected)
      .forEach((exchange) => this.removeExchange(exchange).failRequest());
  }

  listRequests() {
    return this.exchanges.filter(({ response }) => !response);
  }
}
