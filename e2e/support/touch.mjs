/** Spreads two fingers about a point, from one distance apart to another. */
export async function spreadFingers(page, {x, y}, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart
        ? [-1, 1].map((side, id) => ({id, x: x + (side * apart) / 2, y}))
        : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 20; step++)
    await touch('touchMove', from + ((to - from) * step) / 20);
  await touch('touchEnd');
}
