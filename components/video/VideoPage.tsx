import type {ReactElement, ReactNode} from 'react';

import Button from '@/components/common/Button';
import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ExportActions from '@/components/export/ExportActions';
import JobGuard from '@/components/export/JobGuard';
import type {Exporter} from '@/hooks/export/useExportJob';
import {nameOf} from '@/rules/photo/paths';

import EncoderHost from './EncoderHost';
import VideoResult from './VideoResult';

type Props = {
  exporter: Exporter;
  render(): void;
  title: string;
  subtitle?: string;
  /** Said above the finished video. */
  note?: string;
  disabled?: boolean;
  /** Offered beside a failure that one photo caused. */
  onGoWithout?(): void;
  onBack(): void;
  /** The options. */
  children: ReactNode;
};

/** Options, then progress, then the finished video. */
export default function VideoPage({
  exporter,
  render,
  note,
  disabled,
  onGoWithout,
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
      <Notice alert text={error ?? exporter.lowStorage}>
        {onGoWithout && (
          <Button kind="link" label="Go on without it" onPress={onGoWithout} />
        )}
      </Notice>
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
        <>
          <Notice text={note} />
          <VideoResult
            path={result.path}
            unsaved={exporter.unsaved}
            onChange={exporter.clear}
          />
        </>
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
