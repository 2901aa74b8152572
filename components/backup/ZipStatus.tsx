import type {ReactElement} from 'react';

import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import type {ZipExport} from '@/hooks/backup/useZipExport';
import {nameOf} from '@/rules/photo/paths';
import {nameList} from '@/utils/nameList';
import {counted, sizeText} from '@/utils/text';

import FactsCard from './FactsCard';

type Props = {job: ZipExport};

export default function ZipStatus({job}: Props): ReactElement {
  const zip = job.result;
  return (
    <>
      {job.busy && (
        <JobProgress
          words="Packing your photos. Keep the app open."
          job={job}
        />
      )}
      {zip && (
        <FactsCard
          figure={`${counted(zip.photos, 'photo')}, ${sizeText(zip.byteSize)}`}
          detail={nameOf(zip.path)}
        />
      )}
      {zip && zip.damaged.length > 0 && (
        <Notice
          alert
          text={`Left out ${counted(zip.damaged.length, 'photo')} damaged on this device: ${nameList(zip.damaged)}. You can save the rest. Keep your older backups, which may hold a good copy.`}
        />
      )}
      <Notice alert text={job.error} />
    </>
  );
}
