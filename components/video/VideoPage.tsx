import type {ReactElement, ReactNode} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ProgressBar from '@/components/common/ProgressBar';
import type {VideoJob} from '@/hooks/useVideos';

import EncoderHost from './EncoderHost';
import VideoResult from './VideoResult';

type Props = VideoJob & {
  title: string;
  subtitle?: string;
  disabled?: boolean;
  onBack(): void;
  /** The options. */
  children: ReactNode;
};

/** Options, then progress, then the finished video. */
export default function VideoPage({
  exporter,
  render,
  disabled,
  children,
  ...page
}: Props): ReactElement {
  const {job, running} = exporter;
  if (job?.outputUri)
    return (
      <VideoResult
        title={page.title}
        path={job.outputUri}
        onBack={exporter.reset}
      />
    );
  if (job && running) {
    return (
      <Page
        {...page}
        footer={
          <Button kind="second" label="Cancel" onPress={exporter.cancel} />
        }
      >
        <ProgressBar
          label="Rendering. Keep the app open."
          progress={job.progress}
        />
        <EncoderHost />
      </Page>
    );
  }
  return (
    <Page
      {...page}
      footer={
        <>
          <Notice alert text={job?.error ?? exporter.lowStorage} />
          <Button
            label={job?.error ? 'Retry' : 'Render'}
            disabled={disabled}
            onPress={render}
          />
        </>
      }
    >
      {children}
    </Page>
  );
}
