import { html } from '@dentwright/domain/documents/html.js';
import { prepareErrorReply } from '../errors/errorHandler.js';
import { renderPage } from './renderPage.js';

/** `page` is `{title, content, styles?, wide?}`, as for `renderPage`. */
export function sendPage(reply, page) {
  const { publicUrl } = reply.server.config;
  return reply.type('text/html; charset=utf-8').send(renderPage({ publicUrl, ...page }));
}

/** The error handler for routes that a browser displays. */
export function sendErrorPage(error, request, reply) {
  const { code, message } = prepareErrorReply(error, request, reply);
  const title = "That didn't work";
  const explanation =
    code === 'invalid_input' ? 'This link or form is incomplete. Go back and try again.' : message;
  return sendPage(reply, {
    title,
    content: html`<h1>${title}</h1>
      <p>${explanation}</p>`,
  });
}
