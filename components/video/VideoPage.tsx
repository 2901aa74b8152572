import type {ReactElement, ReactNode} from 'react';

import Button from '@/components/common/Button';
import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ExportActions from '@/components/export/ExportActions';
import JobGuard from '@/components/export/JobGuard';
import type {VideoJob} from '@/hooks/video/useVideos';
import {nameOf} from '@/rules/photo/paths';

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
  const {result, busy, error} = exporter;
  const footer = result ? (
    <ExportActions
      path={result.path}
      mimeType={result.path.endsWith('.mp4') ? 'video/mp4' : 'video/webm'}
      onSent={exporter.markSent}
    />
  ) : (
    <>
      <Notice alert text={error ?? exporter.lowStorage} />
      <Button
        label={busy ? 'Rendering' : error ? 'Retry' : 'Render'}
        disabled={disabled || busy}
        onPress={render}
      />
    </>
  );

  return (
    <Page
      {...page}
      subtitle={result ? nameOf(result.path) : page.subtitle}
      footer={footer}
    >
      {result ? (
        <VideoResult path={result.path} onChange={exporter.clear} />
      ) : busy ? (
        <>
          <JobProgress words="Rendering. Keep the app open." job={exporter} />
          <EncoderHost />
        </>
      ) : (
        children
      )}
      <JobGuard thing="video" running={busy} unsaved={exporter.unsaved} />
    </Page>
  );
}
