/**
 * Enlarges every text on show as a phone at 200% would, within each text's own
 * cap. A browser has no such setting, so the caps are read from React's props.
 */
export const doubleText = page =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll(
      '[dir=auto], input, textarea',
    )) {
      // The segmented control sizes its own labels on both phones.
      if (element.dataset.doubled || element.closest('[inert]')) continue;
      let fiber =
        element[
          Object.keys(element).find(key => key.startsWith('__reactFiber'))
        ];
      let scale = 2;
      for (let up = 0; fiber && up < 5; up++, fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier = 2} =
          fiber.memoizedProps ?? {};
        scale = Math.min(
          scale,
          allowFontScaling === false ? 1 : maxFontSizeMultiplier,
        );
      }
      const {fontSize, lineHeight, fontFamily} = getComputedStyle(element);
      if (/ionicons/i.test(fontFamily)) continue;
      element.dataset.doubled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
