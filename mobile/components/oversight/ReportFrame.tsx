import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useServerTime';
import { useT } from '../../hooks/useWords';
import { DownloadButton } from '../DownloadButton';
import { Header } from '../ui/Header';
import { Frame } from '../ui/Screen';

interface Props {
  title: string;
  note?: string;
  fetchFile(): Promise<ArrayBuffer>;
  children: ReactNode;
}

export function ReportFrame({ title, note, fetchFile, children }: Props): ReactNode {
  const footer = (
    <DownloadButton
      label={useT()('oversight.export')}
      name={`${title} ${useToday()}`}
      fetchFile={fetchFile}
    />
  );
  return (
    <Frame header={<Header title={title} note={note} />} footer={footer}>
      {children}
    </Frame>
  );
}
