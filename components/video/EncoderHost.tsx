import type {ReactElement} from 'react';
import {View} from 'react-native';

import EncoderPage from '@/services/video/EncoderPage';
import {useEncoderJob} from '@/services/video/encoder';

export default function EncoderHost(): ReactElement | null {
  const job = useEncoderJob(state => state.job);
  if (!job) return null;
  const {id, ...bridge} = job;
  // By default the page would reload, and start a second file midway.
  const stopped = (): void => void bridge.fail('encoderStopped');
  return (
    <View aria-hidden className="pointer-events-none absolute h-px w-px">
      <EncoderPage
        key={id}
        {...bridge}
        dom={{
          onContentProcessDidTerminate: stopped,
          onRenderProcessGone: stopped,
        }}
      />
    </View>
  );
}
