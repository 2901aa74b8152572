export const VIDEO_ERRORS = {
  tooFewPhotos: 'A timelapse needs at least two photos.',
  photoUnreadable: 'A photo could not be read.',
  photoNotDrawn: 'One of the photos could not be drawn.',
  outOfMemory: 'There is not enough memory to draw.',
  insecurePage:
    'Video can be made only over a secure connection. Open the app at an https address, or on localhost.',
  noCodec: 'This device cannot encode video of this size.',
  encoderStopped:
    'The system stopped the video encoder. Close other apps and retry.',
};
