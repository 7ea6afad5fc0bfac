import { XLSX_TYPE } from '@duovink/core';
import type { ReactNode } from 'react';
import { useAction } from '../hooks/useServerData';
import { useStores } from '../hooks/useStores';
import { Button } from './ui/Button';
import { Failure } from './ui/Notice';

export function DownloadButton({
  label,
  name,
  fetchFile,
}: {
  label: string;
  name: string;
  fetchFile(): Promise<ArrayBuffer>;
}): ReactNode {
  const { files } = useStores().platform;
  const download = useAction(async () =>
    files.share({ name: `Duovink ${name}.xlsx`, bytes: await fetchFile() }, XLSX_TYPE)
  );
  return (
    <>
      <Failure error={download.error} />
      <Button
        look="secondary"
        icon="download-outline"
        label={label}
        busy={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
}
