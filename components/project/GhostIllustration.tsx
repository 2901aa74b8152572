import type {ReactElement} from 'react';
import {View} from 'react-native';

import DrawnPlant from '@/components/common/DrawnPlant';
import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';

const FRAME = 'h-[128px] w-[96px] items-center justify-end rounded-[14px] pb-3';

/** A first photo, then the camera with that photo's ghost beside what has grown. */
export default function GhostIllustration(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3">
      <View className="items-center gap-2">
        <View className={`${FRAME} bg-folder`}>
          <DrawnPlant leaves={2} paint="bg-link" />
        </View>
        <Txt kind="tag" tone="quiet" allowFontScaling={false}>
          Today
        </Txt>
      </View>
      <View className="pb-6">
        <Icon name="arrow-forward" />
      </View>
      <View className="items-center gap-2">
        <View className={`${FRAME} bg-on-accent`}>
          <DrawnPlant leaves={5} paint="bg-accent" />
          <View className="absolute bottom-4 left-[18px] opacity-50">
            <DrawnPlant leaves={2} paint="bg-white" />
          </View>
        </View>
        <Txt kind="tag" tone="quiet" allowFontScaling={false}>
          On its ghost
        </Txt>
      </View>
    </View>
  );
}
