import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ExportActions from '@/components/export/ExportActions';
import {useFileUri} from '@/hooks/useVideos';
import {nameOf} from '@/rules/paths';

import VideoPreview from './VideoPreview';

type Props = {title: string; path: string; onBack(): void};

export default function VideoResult({
  title,
  path,
  onBack,
}: Props): ReactElement {
  const {value: uri, error} = useFileUri(path);
  return (
    <Page
      title={title}
      subtitle={nameOf(path)}
      onBack={onBack}
      footer={
        <ExportActions
          path={path}
          mimeType={path.endsWith('.mp4') ? 'video/mp4' : 'video/webm'}
        />
      }
    >
      <Notice alert text={error} />
      {uri && <VideoPreview uri={uri} />}
    </Page>
  );
}
