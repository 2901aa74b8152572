import {File, Paths} from 'expo-file-system';

export const FlipType = {Horizontal: 'horizontal'};
export const SaveFormat = {JPEG: 'jpeg'};

let saved = 0;

/** Each saved file holds, as JSON, the steps that made it. */
export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    let size = {width: source.width, height: source.height};
    const context = {release() {}};
    for (const name of ['resize', 'rotate', 'flip', 'crop', 'extent']) {
      context[name] = value => {
        steps.push([name, value]);
        if (value.width) size = {width: value.width, height: value.height};
        return context;
      };
    }
    context.renderAsync = async () => ({
      ...size,
      release() {},
      async saveAsync() {
        const file = new File(Paths.cache, `edited-${++saved}.jpg`);
        file.write(JSON.stringify(steps));
        return {uri: file.uri, ...size};
      },
    });
    return context;
  },
};
