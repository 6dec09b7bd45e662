/** Adds the uncaught errors and policy violations of every page of `context` to `messages`. */
export const recordPageErrors = (context, messages) => {
  context.on('weberror', webError => {
    const {stack, message} = webError.error();
    messages.push(stack || message);
  });
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      messages.push(message.text());
    }
  });
};
