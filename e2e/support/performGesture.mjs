/** Sends real touch events. Each of `frames` lists the touch points at one moment. */
export const performGesture = async (page, frames) => {
  const session = await page.context().newCDPSession(page);
  const sendTouchEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (const [index, touchPoints] of frames.entries()) {
    await sendTouchEvent(index === 0 ? 'touchStart' : 'touchMove', touchPoints);
  }
  await sendTouchEvent('touchEnd', []);
};
