export const VIDEO_ERRORS = {
  tooFewPhotos: 'A timelapse needs at least two photos.',
  photoUnreadable: 'A photo could not be read.',
  photoNotDrawn: 'One of the photos could not be drawn.',
  stillDamaged: ({name}: {name: string}): string =>
    `The photo of ${name} is damaged or missing.`,
  drawingNotLoaded:
    'The drawing tools could not be loaded. Check your connection and retry.',
  encoderSilent: 'The video encoder did not answer. Retry, or restart the app.',
  outOfMemory: 'There is not enough memory to draw.',
  insecurePage:
    'Video can be made only over a secure connection. Open the app at an https address, or on localhost.',
  noCodec: 'This device cannot encode video of this size.',
  encoderStopped:
    'The system stopped the video encoder. Close other apps and retry.',
};
